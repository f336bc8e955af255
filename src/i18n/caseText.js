import { COMPLAINT_CODES } from "../data/complaints";
import { NUMBER_FIELDS, TEXT_FIELDS } from "../engine/caseFields";
import { formatFieldNumber } from "../engine/caseForm";
import { isRecorded } from "../engine/conditions";

// Values of these fields keep their unit inside a sentence.
const SYMBOL_UNIT_FIELDS = ["spo2", "tempC"];

export function formatComplaint(t, complaint) {
  return COMPLAINT_CODES.includes(complaint) ? t(`complaint.${complaint}`) : complaint;
}

export function formatAge(t, ageYears) {
  return ageYears === 0 ? t("age.infant") : t("age.years", { count: ageYears });
}

export function formatLevel(t, level) {
  return t("level.numberAndName", { level, name: t(`level.name.${level}`) });
}

export function formatSuggestedLevel(t, level) {
  return t("level.suggestedNumberAndName", { level, name: t(`level.name.${level}`) });
}

/** Formats "Suggested 2, final 4", or "Suggested 2" without a `finalLevel`. */
export function formatLevelPair(t, { suggestedLevel, finalLevel }) {
  return t(finalLevel ? "history.levels" : "history.suggestedLevel", {
    suggestedLevel,
    finalLevel,
  });
}

export function formatList(t, items) {
  return items.join(t("common.listSeparator"));
}

/** Formats the value of a number or choice field with its unit, or "Not recorded". */
export function formatFieldValue(t, fieldName, value) {
  if (!isRecorded(value)) {
    return t("common.notRecorded");
  }
  if (typeof value === "boolean") {
    return t(value ? "common.yes" : "common.no");
  }
  if (fieldName === "ageYears") {
    return formatAge(t, value);
  }
  if (fieldName in NUMBER_FIELDS) {
    return t(`field.${fieldName}.value`, { value: formatFieldNumber(fieldName, value) });
  }
  return t(`field.${fieldName}.choice.${value}`);
}

/** Formats a number for use inside a sentence that already names the field. */
export function formatInlineNumber(t, fieldName, value) {
  return SYMBOL_UNIT_FIELDS.includes(fieldName)
    ? formatFieldValue(t, fieldName, value)
    : formatFieldNumber(fieldName, value);
}

/** Formats a matched condition, such as "Heart rate 108 is above 100". */
export function formatFinding(t, { fieldName, value, operator, limit }) {
  if (fieldName === "consciousness") {
    return t("finding.consciousness", {
      letter: value,
      name: formatFieldValue(t, fieldName, value),
    });
  }
  return t(`finding.${operator}`, {
    field: t(`field.${fieldName}.label`),
    value: formatInlineNumber(t, fieldName, value),
    limit: formatInlineNumber(t, fieldName, limit),
  });
}

/** Formats an `error` of parseNumberInput, parseTextInput or parseFormInputs. */
export function formatInputError(t, fieldName, error) {
  if (error.code === "required") {
    return t(`inputError.required.${fieldName}`);
  }
  if (error.code === "fahrenheit") {
    return t("inputError.fahrenheit", { celsius: formatFieldNumber(fieldName, error.celsius) });
  }
  if (fieldName in TEXT_FIELDS) {
    return t(`inputError.${error.code}`, TEXT_FIELDS[fieldName]);
  }
  return t(`inputError.${error.code}`, {
    min: formatFieldNumber(fieldName, NUMBER_FIELDS[fieldName].min),
    max: formatFieldNumber(fieldName, NUMBER_FIELDS[fieldName].max),
  });
}
