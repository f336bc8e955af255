import { NUMBER_FIELDS } from "./caseFields";
import { normalizeCharacters } from "./normalizeCharacters";

// Comma, Arabic decimal separator, Arabic comma and full-width full stop.
const OTHER_SEPARATORS = /[,\u066b\u060c\uff0e]/g;

// The first pattern that matches names the cause.
const SYNTAX_ERRORS = [
  { code: "negative", pattern: /^[-\u2212\u2013]/ },
  { code: "slash", pattern: /^\d+\s*\/\s*\d*$/ },
  { code: "invalidCharacter", pattern: /[^\d.\s]/ },
  { code: "innerSpace", pattern: /\s/ },
];

/** Converts digits to Western digits and decimal separators to a full stop. */
export function normalizeNumberText(text) {
  return normalizeCharacters(text).replace(OTHER_SEPARATORS, ".");
}

function findSyntaxErrorCode(text, decimals) {
  const syntaxError = SYNTAX_ERRORS.find(({ pattern }) => pattern.test(text));
  if (syntaxError) {
    return syntaxError.code;
  }
  const [, ...fractions] = text.split(".");
  if (fractions.length === 0) {
    return null;
  }
  if (decimals === 0) {
    return "wholeNumber";
  }
  if (fractions.length > 1) {
    return "secondSeparator";
  }
  return fractions[0].length > decimals ? "secondDecimal" : null;
}

function findRangeError(fieldName, value) {
  const { min, max } = NUMBER_FIELDS[fieldName];
  if (value >= min && value <= max) {
    return null;
  }
  const celsius = ((value - 32) * 5) / 9;
  if (fieldName === "tempC" && celsius >= min && celsius <= max) {
    return { code: "fahrenheit", isImmediate: true, celsius: Math.round(celsius * 10) / 10 };
  }
  // More digits can still bring a value below the minimum into range.
  return { code: "outOfRange", isImmediate: value > max };
}

/**
 * Parses the text of a NUMBER_FIELDS field into { value, error }, without rounding or clamping.
 * `value` is null for blank or invalid text. `error.isImmediate` means "show before blur".
 */
export function parseNumberInput(fieldName, inputText) {
  const { decimals, isRequired } = NUMBER_FIELDS[fieldName];
  const text = normalizeNumberText(inputText).trim();
  if (text === "") {
    return { value: null, error: isRequired ? { code: "required", isImmediate: false } : null };
  }

  const syntaxErrorCode = findSyntaxErrorCode(text, decimals);
  if (syntaxErrorCode) {
    return { value: null, error: { code: syntaxErrorCode, isImmediate: true } };
  }

  const value = Number(text);
  const error = findRangeError(fieldName, value);
  return { value: error ? null : value, error };
}
