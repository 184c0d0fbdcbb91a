/** The limit of DNS, which `URL` does not enforce. */
export const MAX_HOSTNAME_LENGTH = 253;

const INVISIBLE_CHARACTERS = /[\u200b\u2060\ufeff\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` as one well-formed line, without control characters or repeated spaces. */
export function cleanText(text) {
  return text
    .toWellFormed()
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}
