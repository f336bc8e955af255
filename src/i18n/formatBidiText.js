const LEFT_TO_RIGHT_ISOLATE = "\u2066";
const FIRST_STRONG_ISOLATE = "\u2068";
const POP_ISOLATE = "\u2069";
const RIGHT_TO_LEFT_MARK = "\u200f";

const ARABIC_LETTER = /[\u0621-\u064a]/;
// A term such as NEWS2 or SpO₂, or a value such as ≥7, 36.1–38.0, 87% or 39.4 °C.
const LEFT_TO_RIGHT_RUN =
  /[A-Za-z][A-Za-z0-9₂]*(?: [A-Za-z≥≤][A-Za-z0-9₂]*)*|[≥≤<>+]?\d+(?:[.:–]\d+)*(?:%|\s°C|\smmHg)?|°C/g;

function isolateLeftToRight(text) {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE;
}

/** Keeps terms, ranges and values in left-to-right order in a right-to-left layout. Render only. */
export function formatBidiText(text, isRightToLeft) {
  if (!isRightToLeft) {
    return text;
  }
  if (!ARABIC_LETTER.test(text)) {
    return isolateLeftToRight(text);
  }
  // Android takes the paragraph direction from the first strong character.
  return RIGHT_TO_LEFT_MARK + text.replace(LEFT_TO_RIGHT_RUN, isolateLeftToRight);
}

/** Stops users' text from reordering the text around it. Render only. */
export function isolateUserText(text) {
  return FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
}
