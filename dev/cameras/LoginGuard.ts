import { createHash, randomUUID } from "node:crypto";
import type { CameraLogin } from "@/lib/camera/CameraSource";

const REALM = "Sample camera";
/** After this many failed logins, the correct login is refused too, as on Hikvision cameras. */
const LOCKOUT_FAILURE_COUNT = 5;
const LOCKOUT_DURATION_MS = 60_000;

export const LOGIN_SCHEMES = ["basic", "digestMd5", "digestSha256", "query"] as const;

export interface LoginOptions extends CameraLogin {
  scheme: (typeof LOGIN_SCHEMES)[number];
  /** A nonce expires after this many accepted requests. */
  maxNonceUseCount?: number;
  omitsStaleFlag?: boolean;
}

/** Checks logins with node:crypto and its own parser, so that it shares no code with the client. */
export class LoginGuard {
  readonly failureTimes: number[] = [];
  private readonly useCountByNonce = new Map<string, number>();

  constructor(private readonly options: LoginOptions) {}

  /** Returns null for an accepted request, and otherwise the WWW-Authenticate value. */
  checkRequest(url: URL, authorization: string | undefined): string | null {
    const isQueryLogin = this.options.scheme === "query";
    if (!isQueryLogin && authorization === undefined) return this.createChallenge(false);

    const verdict = this.verifyLogin(url, authorization ?? "");
    const recentFailures = this.failureTimes.filter((time) => Date.now() - time < LOCKOUT_DURATION_MS);
    if (verdict === "accepted" && recentFailures.length < LOCKOUT_FAILURE_COUNT) return null;
    if (verdict === "rejected") this.failureTimes.push(Date.now());
    return this.createChallenge(verdict === "stale" && !this.options.omitsStaleFlag);
  }

  private verifyLogin(url: URL, authorization: string): "accepted" | "stale" | "rejected" {
    const { scheme, username, password } = this.options;
    if (scheme === "query") {
      const { searchParams: query } = url;
      const isUsernameValid = (query.get("user") ?? query.get("usr")) === username;
      return isUsernameValid && (query.get("password") ?? query.get("pwd")) === password
        ? "accepted"
        : "rejected";
    }
    if (scheme === "basic") {
      const expected = `Basic ${Buffer.from(`${username}:${password}`).toString("base64")}`;
      return authorization === expected ? "accepted" : "rejected";
    }
    return this.verifyDigest(url.pathname + url.search, authorization);
  }

  private verifyDigest(uri: string, authorization: string): "accepted" | "stale" | "rejected" {
    const { scheme, username, password, maxNonceUseCount = Infinity } = this.options;
    const getField = (name: string): string =>
      new RegExp(`\\b${name}="?([^",]*)`).exec(authorization)?.[1] ?? "";
    const hashFields = (...fields: string[]): string =>
      createHash(scheme === "digestMd5" ? "md5" : "sha256")
        .update(fields.join(":"))
        .digest("hex");

    const nonce = getField("nonce");
    const ha1 = hashFields(username, REALM, password);
    const expected = hashFields(
      ha1,
      nonce,
      getField("nc"),
      getField("cnonce"),
      "auth",
      hashFields("GET", uri),
    );
    const extendedUsername = /username\*=UTF-8''([^,]*)/.exec(authorization)?.[1];
    const sentUsername = extendedUsername ? decodeURIComponent(extendedUsername) : getField("username");
    if (sentUsername !== username || getField("uri") !== uri || getField("response") !== expected)
      return "rejected";

    const useCount = this.useCountByNonce.get(nonce);
    if (useCount === undefined || useCount >= maxNonceUseCount) return "stale";
    const isReplay = parseInt(getField("nc"), 16) <= useCount;
    if (isReplay) return "rejected";
    this.useCountByNonce.set(nonce, useCount + 1);
    return "accepted";
  }

  private createChallenge(isStale: boolean): string {
    const { scheme } = this.options;
    if (scheme === "basic" || scheme === "query") return `Basic realm="${REALM}"`;
    const nonce = randomUUID();
    this.useCountByNonce.set(nonce, 0);
    const algorithm = scheme === "digestMd5" ? "MD5" : "SHA-256";
    return `Digest realm="${REALM}", qop="auth", nonce="${nonce}", algorithm=${algorithm}, stale=${isStale}`;
  }
}
