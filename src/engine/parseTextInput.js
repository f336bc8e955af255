import { TEXT_FIELDS } from "./caseFields";

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** Counts code points after trimming, as the length() constraints in SQLite do. */
export function countCharacters(text) {
  return text.trim().replace(SURROGATE_PAIRS, "_").length;
}

function findTextError(fieldName, text) {
  const { minLength, maxLength } = TEXT_FIELDS[fieldName];
  const length = countCharacters(text);
  if (length > maxLength) {
    return { code: "tooLong", isImmediate: true };
  }
  // SQLite ends a string at U+0000, which would discard the remaining text.
  if (text.includes("\u0000")) {
    return { code: "controlCharacter", isImmediate: true };
  }
  if (length < minLength) {
    return { code: minLength === 1 ? "required" : "tooShort", isImmediate: false };
  }
  return null;
}

/** Parses the text of a TEXT_FIELDS field into { value, error }; `value` is null if invalid. */
export function parseTextInput(fieldName, text) {
  const error = findTextError(fieldName, text);
  return { value: error ? null : text.trim(), error };
}
