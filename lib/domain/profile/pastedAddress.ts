const MAX_INPUT_LENGTH = 2_000;
const MAX_HOST_LENGTH = 253;
const HOST_LABEL_PATTERN = /^[a-z\d_]([a-z\d_-]{0,61}[a-z\d_])?$/;

export interface PastedAddress {
  host: string;
  /** Null unless the text contains a port. */
  port: number | null;
}

/** Copied text can contain zero-width and direction marks. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g, "");
}

/** Null unless `text` is a whole number from 1 to 65535. */
export function parsePort(text: string): number | null {
  const port = Number(text);
  return /^\d+$/.test(text) && port >= 1 && port <= 65_535 ? port : null;
}

function findIpv4Problem(host: string): string | null {
  const parts = host.split(".");
  if (parts.length !== 4 || parts.includes(""))
    return "An IP address has four numbers, such as 192.168.1.20.";
  if (parts.some((part) => Number(part) > 255)) return "Each number of an IP address is from 0 to 255.";
  // Some resolvers read "010" as octal, which is another device.
  if (parts.some((part) => /^0\d/.test(part)))
    return `Leave out the leading zeros: ${parts.map(Number).join(".")}`;
  return null;
}

function findHostProblem(host: string): string | null {
  if (host === "") return "Enter the controller’s address.";
  if (host.length > MAX_HOST_LENGTH) return "This address is too long.";
  if (/^[\d.]+$/.test(host)) return findIpv4Problem(host);

  const [invalidCharacter] = /[^a-z\d._-]/u.exec(host) ?? [];
  if (invalidCharacter !== undefined)
    return `An address can’t contain ${/\s/.test(invalidCharacter) ? "spaces" : `“${invalidCharacter}”`}.`;

  const labels = host.split(".");
  const isMistypedIpv4 = /\.\d+$/.test(host) || /^(\d+\.){3}[^.]+$/.test(host);
  if (isMistypedIpv4) return "An IP address has only digits and dots, such as 192.168.1.20.";
  return labels.every((label) => HOST_LABEL_PATTERN.test(label))
    ? null
    : "Enter an IP address or a host name, such as home.example.net.";
}

/** Parses an IPv4 address or host name as people paste it. A `problem` is text for the user. */
export function parsePastedAddress(input: string): PastedAddress | { problem: string } {
  if (input.length > MAX_INPUT_LENGTH) return { problem: "This address is too long." };
  const authority = removeInvisibleCharacters(input)
    .trim()
    .toLowerCase()
    .replace(/^[a-z][a-z\d+.-]*:\/\//, "")
    .replace(/[/?#].*/s, "");

  const [hostText = "", portText = "", ...otherParts] = authority.split(":").map((part) => part.trim());
  if (otherParts.length > 0 && /^[[\da-f]*:[\da-f]*:/.test(authority))
    return { problem: "Controllers don’t support IPv6. Use an IPv4 address or a host name." };

  const host = hostText.replace(/\s*\.\s*/g, ".").replace(/\.$/, "");
  const problem = findHostProblem(host);
  if (problem !== null) return { problem };

  const port = parsePort(portText);
  if (otherParts.length > 0 || (portText !== "" && port === null))
    return { problem: "The port after the colon must be from 1 to 65535." };
  return { host, port };
}
