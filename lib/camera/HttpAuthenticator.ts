import { utf8ToBytes } from "@noble/hashes/utils.js";
import { customAlphabet } from "nanoid/non-secure";
import { parseChallenges } from "./authenticationChallenge";
import { CameraError } from "./CameraError";
import type { CameraLogin } from "./CameraSource";
import type { CameraTransport } from "./CameraTransport";
import { createDigestAuthorization, type DigestChallenge, parseDigestChallenge } from "./digestAuthorization";

const createClientNonce = customAlphabet("0123456789abcdef", 16);

/** Answers the challenges of one origin, and keeps the last one so that a refresh is one round trip. */
export class HttpAuthenticator {
  private challenge: DigestChallenge | "basic" | null = null;
  private nonceCount = 0;
  private isChallengeAccepted = false;
  private canReuseNonce = true;

  constructor(
    private readonly login: CameraLogin,
    private readonly transport: CameraTransport,
  ) {}

  /** Returns null until the camera has named its scheme. */
  createAuthorization(url: URL): string | null {
    if (this.challenge === null) return null;
    if (this.challenge === "basic") {
      const { username, password } = this.login;
      return `Basic ${this.transport.encodeBase64(utf8ToBytes(`${username}:${password}`))}`;
    }
    this.nonceCount += 1;
    return createDigestAuthorization(this.challenge, this.login, {
      uri: url.pathname + url.search,
      nonceCount: this.nonceCount,
      clientNonce: createClientNonce(),
    });
  }

  handleAcceptance(): void {
    this.isChallengeAccepted = true;
    if (!this.canReuseNonce) this.challenge = null;
  }

  /** Prepares the next request after a 401, or throws if the 401 rejected the login. */
  handleChallenge(headerValue: string): void {
    const answered = this.challenge;
    const offered = selectChallenge(headerValue);
    this.challenge = null;

    if (answered !== null) {
      if (answered === "basic" || offered === "basic" || offered === null) throw createRejectionError();
      // Some cameras expire a nonce without stale=true. They may count that as a failed login, so their
      // nonces are not reused afterwards.
      const hasExpiredSilently = this.isChallengeAccepted && offered.nonce !== answered.nonce;
      if (!offered.isStale && !hasExpiredSilently) throw createRejectionError();
      if (!offered.isStale) this.canReuseNonce = false;
    }
    if (offered === null) {
      throw new CameraError("loginUnsupported", "status=401; expected a Basic, MD5 or SHA-256 challenge");
    }
    this.challenge = offered;
    this.nonceCount = 0;
    this.isChallengeAccepted = false;
  }
}

/** Prefers Digest, in the camera's order, because Basic exposes the password. */
function selectChallenge(headerValue: string): DigestChallenge | "basic" | null {
  const challenges = parseChallenges(headerValue);
  const digestChallenge = challenges.map(parseDigestChallenge).find((challenge) => challenge !== null);
  return digestChallenge ?? (challenges.some(({ scheme }) => scheme === "basic") ? "basic" : null);
}

function createRejectionError(): CameraError {
  return new CameraError("loginFailed", "status=401 for a request with an Authorization header");
}
