import { normalizeCharacters } from "../engine/normalizeCharacters";

// Latin accents and Arabic diacritics. NFKD turns the hamza and madda of an alef into such marks.
const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const TATWEEL = /\u0640/g;

/**
 * Returns the form in which search compares text. The result is stored in cases.searchText,
 * so a change to this function needs a migration that rewrites that column.
 */
export function normalizeSearchText(text) {
  return normalizeCharacters(text)
    .normalize("NFKD")
    .toLowerCase()
    .replace(COMBINING_MARKS, "")
    .replace(TATWEEL, "")
    .replace(/ٱ/g, "ا")
    .replace(/ى/g, "ي")
    .replace(/\s+/g, " ")
    .trim();
}
