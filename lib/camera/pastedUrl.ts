import type { LoginParameterNames } from "@/lib/domain/camera";
import { removeInvisibleCharacters } from "@/lib/domain/profile/pastedAddress";
import type { CameraLogin } from "./CameraSource";
import { decodePercentEscapes } from "./percentEncoding";
import { extractQueryLogin, hasEmbeddedSecret } from "./queryLogin";

const MAX_URL_LENGTH = 2_000;
const HTTP_SCHEME_PATTERN = /^(https?)(?::\/*|\/\/)\s*/i;
/** A label such as "URL: ", or a scheme that was typed before the paste. */
const URL_PREFIX_PATTERN = /^([\w ]+:\s+|https?:\/\/)(?=https?:\/\/)/i;
const HOST_AND_PORT_PATTERN = /^([\w.-]+|\[[\da-f:.]+\])(?::(\d*))?$/i;

export interface PastedUrl {
  /** Without a login or a fragment. */
  url: URL;
  hasExplicitPort: boolean;
  login: CameraLogin | null;
  loginParameterNames: LoginParameterNames | null;
}

/** Parses a URL as people paste it. A `problem` is text for the user and never quotes the input. */
export function parsePastedUrl(input: string): PastedUrl | { problem: string } {
  if (input.length > MAX_URL_LENGTH) return { problem: "This address is too long." };
  const text = cleanPastedText(input);
  if (text === "") return { problem: "Enter the camera’s address." };
  if (/^rtsps?:\//i.test(text)) {
    return { problem: "RTSP streams aren’t supported. Use the MJPEG or snapshot URL, or choose the brand." };
  }
  const scheme = HTTP_SCHEME_PATTERN.exec(text)?.[1];
  if (scheme === undefined && /^[a-z][a-z\d+.-]*:\/\//i.test(text)) {
    return { problem: "The address must start with http:// or https://." };
  }

  const { userInfo, location } = splitUserInfo(text.replace(HTTP_SCHEME_PATTERN, ""));
  const [, hostAndPort = "", path = "", query = ""] = /^([^/?#]*)([^?]*)\??(.*)$/s.exec(location) ?? [];
  const [, host, port] = HOST_AND_PORT_PATTERN.exec(hostAndPort.trim().replace(/\s*:\s*/, ":")) ?? [];
  if (port && (Number(port) < 1 || Number(port) > 65_535)) {
    return { problem: "The port must be from 1 to 65535." };
  }

  const queryLogin = extractQueryLogin(query);
  const remainingQuery = removeFragment(queryLogin?.query ?? query);
  const href = `${scheme ?? "http"}://${host}:${port ?? ""}${removeFragment(path)}${remainingQuery && "?"}${remainingQuery}`;
  if (host === undefined || !isUnambiguousHost(host) || !URL.canParse(href)) {
    return { problem: "Enter an IP address or host name, such as 192.168.1.20." };
  }
  const url = new URL(href);
  if (hasEmbeddedSecret(url)) {
    return {
      problem: "The password in this URL can’t be stored safely. Remove it and enter the login below.",
    };
  }
  return {
    url,
    hasExplicitPort: Boolean(port),
    login: queryLogin?.login ?? (userInfo === null ? null : parseUserInfo(userInfo)),
    loginParameterNames: queryLogin?.names ?? null,
  };
}

/** Undoes what copying from a message, a manual or a page's HTML source adds to a URL. */
function cleanPastedText(input: string): string {
  return removeInvisibleCharacters(input)
    .replace(/[\r\n\t]/g, "")
    .trim()
    .replace(URL_PREFIX_PATTERN, "")
    .replace(/^["'<“‘](.*)["'>”’]$/, "$1")
    .replace(/&amp;(?=[\w.-]+=)/g, "&");
}

/** The URL standard ends user info at "/", "?" or "#", but people paste these unescaped in passwords. */
function splitUserInfo(text: string): { userInfo: string | null; location: string } {
  const [textBeforeQuery = ""] = text.split(/\?[\w.-]+=/);
  const startsWithHost = /^([\w.-]+|\[[\da-f:.]+\])(:\d+)?(\/|$)/i.test(textBeforeQuery);
  const searchedText = startsWithHost || textBeforeQuery.includes("@") ? textBeforeQuery : text;
  // "name:12/34@host/" is a login and "host:12/image@2x.jpg" a path.
  const patterns = startsWithHost
    ? [/^([^/]*:.*)@(?=[\w.-]+[:/]|[\d.]+$|localhost$)/]
    : [/^(.*?)@(?=[\w-]+(\.[\w-]+)+(:\d+)?(\/|$))/, /^(.*)@/];
  const match = patterns.map((pattern) => pattern.exec(searchedText)).find((result) => result !== null);
  if (match === undefined) return { userInfo: null, location: text };
  return { userInfo: match[1] ?? "", location: text.slice(match[0].length) };
}

function parseUserInfo(userInfo: string): CameraLogin {
  const [username = "", ...passwordParts] = userInfo.split(":");
  return {
    username: decodePercentEscapes(username),
    password: decodePercentEscapes(passwordParts.join(":")),
  };
}

function removeFragment(text: string): string {
  return text.replace(/#.*/s, "");
}

/** The URL standard reads "192.168.1" as 192.168.0.1 and "010" as 8, which is never what was meant. */
function isUnambiguousHost(host: string): boolean {
  return !/^[\d.]+$/.test(host) || /^((0|[1-9]\d*)\.){3}(0|[1-9]\d*)$/.test(host);
}
