export const USER_CODE_LENGTH = 4;

/** Keeps the first `USER_CODE_LENGTH` digits of typed or pasted `text`, leading zeros included. */
export function extractUserCode(text: string): string {
  return text.replace(/\D/g, "").slice(0, USER_CODE_LENGTH);
}
