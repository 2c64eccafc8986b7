import { CameraFeed } from "./CameraFeed";
import { type CameraSource, getSourceKey } from "./CameraSource";
import type { CameraTransport } from "./CameraTransport";
import { SharedLogin } from "./SharedLogin";

/** Gives all viewers of a camera the same feed. An edited URL, login or interval is another feed. */
export class CameraFeedRegistry {
  private readonly feedsBySourceKey = new Map<string, CameraFeed>();
  private isSuspended = false;

  constructor(private readonly transport: CameraTransport) {}

  getFeed(source: CameraSource): CameraFeed {
    const sourceKey = getSourceKey(source);
    const existingFeed = this.feedsBySourceKey.get(sourceKey);
    if (existingFeed !== undefined) return existingFeed;

    const sharedLogin = this.getFeedsOfOrigin(source).find(
      (feed) => feed.source.username === source.username && feed.source.password === source.password,
    )?.sharedLogin;
    const feed = new CameraFeed(source, this.transport, sharedLogin ?? new SharedLogin(), () =>
      this.waitUntilCameraIsFree(source),
    );
    feed.setSuspended(this.isSuspended);
    this.feedsBySourceKey.set(sourceKey, feed);
    return feed;
  }

  /** No feed has a connection while `isSuspended` is true. */
  setSuspended(isSuspended: boolean): void {
    this.isSuspended = isSuspended;
    this.feedsBySourceKey.forEach((feed) => feed.setSuspended(isSuspended));
  }

  /** Frees the frame and the login of each feed that has no viewer and is not in `savedSources`. */
  removeUnusedFeeds(savedSources: CameraSource[]): void {
    const savedKeys = new Set(savedSources.map(getSourceKey));
    this.feedsBySourceKey.forEach((feed, sourceKey) => {
      if (savedKeys.has(sourceKey) || feed.isWatched) return;
      feed.closeIfUnwatched();
      void feed.closing.then(() => {
        if (!feed.isWatched) this.feedsBySourceKey.delete(sourceKey);
      });
    });
  }

  private waitUntilCameraIsFree(source: CameraSource): Promise<unknown> {
    const feeds = this.getFeedsOfOrigin(source);
    feeds.forEach((feed) => feed.closeIfUnwatched());
    return Promise.all(feeds.map((feed) => feed.closing));
  }

  private getFeedsOfOrigin(source: CameraSource): CameraFeed[] {
    const { origin } = new URL(source.streamUrl);
    return [...this.feedsBySourceKey.values()].filter(
      (feed) => new URL(feed.source.streamUrl).origin === origin,
    );
  }
}
