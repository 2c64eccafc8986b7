/** Escapes all but the unreserved characters of RFC 3986, which `encodeURIComponent` alone does not. */
export function encodePercentEscapes(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** Text with a malformed escape, such as "100%", was never encoded and is returned unchanged. */
export function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}
