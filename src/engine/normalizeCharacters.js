// Arabic-Indic, Persian and full-width digits. Each block's zero is at a multiple of 16.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
// Zero-width and bidirectional control characters, which pasted text can contain.
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes invisible characters and converts digits to Western digits. */
export function normalizeCharacters(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
