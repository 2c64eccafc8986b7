export interface AuthenticationChallenge {
  /** Lowercase. */
  scheme: string;
  /** Names are lowercase and values are unquoted. */
  parameters: Partial<Record<string, string>>;
}

// RFC 9110, 11.6.1: a token with a value is a parameter, and a token without one starts a challenge.
const ELEMENT_PATTERN = /([^\s,="]+)(?:\s*=\s*(?:"((?:[^"\\]|\\.)*)"|([^\s,]*)))?/g;

/** Parses a WWW-Authenticate value, which holds several challenges when the header is repeated. */
export function parseChallenges(headerValue: string): AuthenticationChallenge[] {
  const challenges: AuthenticationChallenge[] = [];
  for (const [, token = "", quotedValue, plainValue] of headerValue.matchAll(ELEMENT_PATTERN)) {
    const value = quotedValue?.replace(/\\(.)/g, "$1") ?? plainValue;
    const challenge = challenges.at(-1);
    if (value === undefined) challenges.push({ scheme: token.toLowerCase(), parameters: {} });
    else if (challenge !== undefined) challenge.parameters[token.toLowerCase()] = value;
  }
  return challenges;
}
