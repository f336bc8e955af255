// Latin accents and Arabic diacritics. NFKD turns the hamza and madda of an alef into such marks.
const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
// Tatweel, and the zero-width and bidirectional control characters that pasted text can contain.
const IGNORED_CHARACTERS = /[\u0640\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
// Arabic-Indic and Persian digits. Each block's zero is at a multiple of 16.
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/**
 * Returns the form in which search compares text. The result is stored in cases.searchText,
 * so a change to this function needs a migration that rewrites that column.
 */
export function normalizeSearchText(text) {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(IGNORED_CHARACTERS, "")
    .replace(/ٱ/g, "ا")
    .replace(/ى/g, "ي")
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, " ")
    .trim();
}
