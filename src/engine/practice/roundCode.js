import { normalizeNumberText } from "../parseNumberInput";
import { hashText } from "./random";

// A round code is a seed, followed in a focused round by a decimal bit mask of rule ids.
export const MIXED_CODE_LENGTH = 4;
const MASK_LENGTH = 2;
export const FOCUSED_CODE_LENGTH = MIXED_CODE_LENGTH + MASK_LENGTH;

// The index of a rule id is its bit in the mask, so reordering changes existing codes.
export const PRACTICE_RULE_IDS = [
  "lifesaving",
  "highRisk",
  "resources",
  "dangerZone",
  "news2Floor",
];

function formatDigits(value, length) {
  return String(value).padStart(length, "0");
}

function encodeRuleIds(ruleIds) {
  const mask = PRACTICE_RULE_IDS.reduce(
    (bits, ruleId, index) => (ruleIds.includes(ruleId) ? bits | (1 << index) : bits),
    0,
  );
  return mask === 0 ? "" : formatDigits(mask, MASK_LENGTH);
}

/** Derives the seed from `randomText`, such as a uuid. Empty `ruleIds` give a mixed round. */
export function createRoundCode(randomText, ruleIds = []) {
  const seed = hashText(randomText) % 10 ** MIXED_CODE_LENGTH;
  return formatDigits(seed, MIXED_CODE_LENGTH) + encodeRuleIds(ruleIds);
}

/** Returns the rule ids that `roundCode` focuses on; the array is empty for a mixed round. */
export function getRoundRuleIds(roundCode) {
  const mask = Number(roundCode.slice(MIXED_CODE_LENGTH));
  return PRACTICE_RULE_IDS.filter((_, index) => (mask & (1 << index)) !== 0);
}

function findCodeError(text) {
  if (text === "") {
    return { code: "required", isImmediate: false };
  }
  if (/\D/.test(text)) {
    return { code: "invalidCharacter", isImmediate: true };
  }
  if (text.length !== MIXED_CODE_LENGTH && text.length !== FOCUSED_CODE_LENGTH) {
    return { code: "wrongLength", isImmediate: text.length > FOCUSED_CODE_LENGTH };
  }
  const isKnownMask = encodeRuleIds(getRoundRuleIds(text)) === text.slice(MIXED_CODE_LENGTH);
  return isKnownMask ? null : { code: "unknownFocus", isImmediate: true };
}

/** Parses a typed round code into { value, error }, ignoring the digit script and whitespace. */
export function parseRoundCode(inputText) {
  const text = normalizeNumberText(inputText).replace(/\s/g, "");
  const error = findCodeError(text);
  return { value: error ? null : text, error };
}
