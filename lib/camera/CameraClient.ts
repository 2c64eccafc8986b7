import { noop } from "es-toolkit/function/noop";
import { CameraError } from "./CameraError";
import { type OpenResponse, sendCameraRequest } from "./CameraRequest";
import { type CameraLogin, type CameraSource, getCameraLogin } from "./CameraSource";
import type { CameraResponse, CameraTransport } from "./CameraTransport";
import { HttpAuthenticator } from "./HttpAuthenticator";
import { addQueryLogin } from "./queryLogin";
import { type FrameListener, readResponseFrames } from "./readResponseFrames";
import type { SharedLogin } from "./SharedLogin";

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 5;
/** A request without a login, its answer, and one more answer after an expired nonce. */
const MAX_AUTHENTICATION_REQUEST_COUNT = 3;

/** Requests one camera's URL, following redirects and answering challenges. */
export class CameraClient {
  private readonly authenticatorsByOrigin = new Map<string, HttpAuthenticator>();
  private loginState: "unsent" | "sent" | "confirmed" = "unsent";

  constructor(
    private readonly source: CameraSource,
    private readonly transport: CameraTransport,
    private readonly sharedLogin: SharedLogin,
  ) {}

  /** Whether the last `readFrames` sent a login that has never produced a frame. */
  get hasUnconfirmedLogin(): boolean {
    return this.loginState === "sent";
  }

  /** Requests the URL once and passes each frame to `onFrame`. Settles as `readResponseFrames` does. */
  readFrames(signal: AbortSignal, onFrame: FrameListener): Promise<void> {
    if (this.loginState === "sent") this.loginState = "unsent";
    const sendRequest = async (acceptLogin: () => void): Promise<void> =>
      readResponseFrames(await this.openResponse(signal), (jpeg, mode) => {
        // A 2xx status is no proof, since some cameras reject a login with one.
        this.loginState = "confirmed";
        acceptLogin();
        onFrame(jpeg, mode);
      });
    const hasQueryLogin = this.source.loginParameterNames !== null;
    return hasQueryLogin ? this.sharedLogin.runRequest(sendRequest) : sendRequest(noop);
  }

  /** Resolves with a 2xx response, which the caller closes. Rejects with a CameraError. */
  private async openResponse(signal: AbortSignal): Promise<OpenResponse> {
    let url = new URL(this.source.streamUrl);
    let login = getCameraLogin(this.source);
    let isLoginWithheld = false;

    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      const opened = await this.requestUrl(url, login, signal);
      const { status } = opened.response;
      if (status >= 200 && status < 300) return opened;
      opened.close();
      if (status === 401 && isLoginWithheld) throw createRedirectError("requires the withheld login");
      if (!REDIRECT_STATUSES.includes(status)) throw createStatusError(status);

      const targetUrl = getRedirectUrl(opened.response, url);
      if (login !== null && !canForwardLogin(url, targetUrl)) {
        // The camera may have copied the query, in any encoding, into the target.
        if (this.source.loginParameterNames !== null)
          throw createRedirectError("could expose the query login");
        login = null;
        isLoginWithheld = true;
      }
      url = targetUrl;
    }
    throw createRedirectError(`exceeds ${MAX_REDIRECT_COUNT} redirects`);
  }

  private requestUrl(url: URL, login: CameraLogin | null, signal: AbortSignal): Promise<OpenResponse> {
    const names = this.source.loginParameterNames;
    if (login === null) {
      return sendCameraRequest(this.transport, { url, authorization: null, isLoginAttempt: false, signal });
    }
    if (names === null) return this.requestWithHttpAuthentication(url, login, signal);
    return sendCameraRequest(this.transport, {
      url: addQueryLogin(url, names, login),
      authorization: null,
      isLoginAttempt: this.recordLoginAttempt(),
      signal,
    });
  }

  private async requestWithHttpAuthentication(
    url: URL,
    login: CameraLogin,
    signal: AbortSignal,
  ): Promise<OpenResponse> {
    const authenticator =
      this.authenticatorsByOrigin.get(url.origin) ?? new HttpAuthenticator(login, this.transport);
    this.authenticatorsByOrigin.set(url.origin, authenticator);

    for (let requestCount = 0; requestCount < MAX_AUTHENTICATION_REQUEST_COUNT; requestCount += 1) {
      const authorization = authenticator.createAuthorization(url);
      const sendRequest = async (acceptLogin: () => void): Promise<OpenResponse | null> => {
        const isLoginAttempt = authorization !== null && this.recordLoginAttempt();
        const opened = await sendCameraRequest(this.transport, {
          url,
          authorization,
          isLoginAttempt,
          signal,
        });
        if (opened.response.status !== 401) {
          acceptLogin();
          return opened;
        }
        opened.close();
        authenticator.handleChallenge(opened.response.headers.get("WWW-Authenticate") ?? "");
        return null;
      };
      const opened = await (authorization === null
        ? sendRequest(noop)
        : this.sharedLogin.runRequest(sendRequest));
      if (opened !== null) {
        authenticator.handleAcceptance();
        return opened;
      }
    }
    throw createStatusError(401);
  }

  /** Returns false once the login is confirmed. */
  private recordLoginAttempt(): boolean {
    if (this.loginState === "unsent") this.loginState = "sent";
    return this.hasUnconfirmedLogin;
  }
}

/** Behind port forwarding another port is another device, so only an upgrade to HTTPS may change it. */
function canForwardLogin(from: URL, to: URL): boolean {
  const isUpgrade = from.protocol === "http:" && to.protocol === "https:" && from.hostname === to.hostname;
  return from.origin === to.origin || isUpgrade;
}

function getRedirectUrl(response: CameraResponse, requestUrl: URL): URL {
  const location = response.headers.get("Location");
  if (location === null || !URL.canParse(location, requestUrl.href)) {
    throw createRedirectError("has no valid Location");
  }
  const { protocol, origin, pathname, search } = new URL(location, requestUrl.href);
  if (protocol !== "http:" && protocol !== "https:") throw createRedirectError("is not HTTP or HTTPS");
  return new URL(origin + pathname + search);
}

function createRedirectError(reason: string): CameraError {
  return new CameraError("redirectRefused", `redirect ${reason}`);
}

function createStatusError(status: number): CameraError {
  const message = `status=${status}; expected 200 to 299`;
  if (status === 401 || status === 403) return new CameraError("loginFailed", message);
  return new CameraError(status === 429 || status >= 500 ? "cameraBusy" : "requestRefused", message);
}
