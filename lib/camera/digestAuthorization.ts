import { md5 } from "@noble/hashes/legacy.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { AuthenticationChallenge } from "./authenticationChallenge";
import type { CameraLogin } from "./CameraSource";
import { encodePercentEscapes } from "./percentEncoding";

type HashFunction = (bytes: Uint8Array) => Uint8Array;

const HASH_BY_ALGORITHM: Partial<Record<string, HashFunction>> = {
  MD5: md5,
  "MD5-SESS": md5,
  // Some firmware omits the hyphen that RFC 7616 specifies.
  SHA256: sha256,
  "SHA-256": sha256,
  "SHA-256-SESS": sha256,
};

export interface DigestChallenge {
  computeHash: HashFunction;
  realm: string;
  nonce: string;
  algorithm?: string;
  opaque?: string;
  /** Undefined for an RFC 2069 challenge. */
  qop?: "auth" | "auth-int";
  isStale: boolean;
}

interface DigestRequest {
  /** The path and query. */
  uri: string;
  /** 1 for the first request with the challenge's nonce. */
  nonceCount: number;
  clientNonce: string;
}

/** Returns null for another scheme or an unsupported algorithm. */
export function parseDigestChallenge({
  scheme,
  parameters,
}: AuthenticationChallenge): DigestChallenge | null {
  const { realm = "", nonce, algorithm, opaque, qop: offeredQops = "", stale } = parameters;
  const computeHash = HASH_BY_ALGORITHM[algorithm?.toUpperCase() ?? "MD5"];
  if (scheme !== "digest" || nonce === undefined || computeHash === undefined) return null;

  const qop = (["auth", "auth-int"] as const).find((name) => offeredQops.split(/[\s,]+/).includes(name));
  return { computeHash, realm, nonce, algorithm, opaque, qop, isStale: stale?.toLowerCase() === "true" };
}

/** The Authorization value of a GET request, as in RFC 7616, section 3.4. */
export function createDigestAuthorization(
  { computeHash, realm, nonce, algorithm, opaque, qop }: DigestChallenge,
  { username, password }: CameraLogin,
  { uri, nonceCount, clientNonce }: DigestRequest,
): string {
  const hashText = (text: string): string => bytesToHex(computeHash(utf8ToBytes(text)));
  const nc = nonceCount.toString(16).padStart(8, "0");

  // A header value holds one byte per character, whereas the login is UTF-8.
  const realmBytes = Uint8Array.from(realm, (character) => character.charCodeAt(0));
  const loginHash = bytesToHex(
    computeHash(concatBytes(utf8ToBytes(`${username}:`), realmBytes, utf8ToBytes(`:${password}`))),
  );
  const isSessionAlgorithm = algorithm?.toUpperCase().endsWith("-SESS") ?? false;
  const ha1 = isSessionAlgorithm ? hashText(`${loginHash}:${nonce}:${clientNonce}`) : loginHash;
  const ha2 = hashText(qop === "auth-int" ? `GET:${uri}:${hashText("")}` : `GET:${uri}`);
  const response = hashText(
    qop === undefined ? `${ha1}:${nonce}:${ha2}` : `${ha1}:${nonce}:${nc}:${clientNonce}:${qop}:${ha2}`,
  );

  const parameters = [
    formatUsername(username),
    `realm=${quoteValue(realm)}`,
    `nonce=${quoteValue(nonce)}`,
    `uri=${quoteValue(uri)}`,
    `response="${response}"`,
  ];
  if (algorithm !== undefined) parameters.push(`algorithm=${algorithm}`);
  if (opaque !== undefined) parameters.push(`opaque=${quoteValue(opaque)}`);
  if (qop !== undefined) parameters.push(`qop=${qop}`, `nc=${nc}`, `cnonce="${clientNonce}"`);
  return `Digest ${parameters.join(", ")}`;
}

function formatUsername(username: string): string {
  const isPrintableAscii = /^[ -~]*$/.test(username);
  return isPrintableAscii
    ? `username=${quoteValue(username)}`
    : `username*=UTF-8''${encodePercentEscapes(username)}`;
}

function quoteValue(value: string): string {
  return `"${value.replace(/["\\]/g, "\\$&")}"`;
}
