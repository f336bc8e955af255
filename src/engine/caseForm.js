import { FORM_FIELD_NAMES, NUMBER_FIELDS, TEXT_FIELDS } from "./caseFields";
import { isRecorded } from "./conditions";
import { parseNumberInput } from "./parseNumberInput";
import { parseTextInput } from "./parseTextInput";

// Consciousness and resources have no default, because a default would decide the level.
export const BLANK_CASE_VALUES = {
  complaint: "",
  label: "",
  ageYears: null,
  respRate: null,
  spo2: null,
  systolicBp: null,
  heartRate: null,
  tempC: null,
  onOxygen: false,
  consciousness: null,
  pain: null,
  lifesaving: false,
  highRisk: false,
  resources: null,
};

export function formatFieldNumber(fieldName, value) {
  return value.toFixed(NUMBER_FIELDS[fieldName].decimals);
}

/** Converts case values to form inputs, in which numbers are text. */
export function createFormInputs(caseValues) {
  return Object.fromEntries(
    FORM_FIELD_NAMES.map((fieldName) => {
      const value = caseValues[fieldName];
      if (fieldName in NUMBER_FIELDS) {
        return [fieldName, isRecorded(value) ? formatFieldNumber(fieldName, value) : ""];
      }
      return [fieldName, value];
    }),
  );
}

function parseInput(fieldName, input) {
  if (fieldName in NUMBER_FIELDS) {
    return parseNumberInput(fieldName, input);
  }
  if (fieldName in TEXT_FIELDS) {
    return parseTextInput(fieldName, input);
  }
  return {
    value: input,
    error: isRecorded(input) ? null : { code: "required", isImmediate: false },
  };
}

/** Returns { values, errors }. `errors` has a key per invalid field, in form order. */
export function parseFormInputs(inputs) {
  const values = {};
  const errors = {};
  for (const fieldName of FORM_FIELD_NAMES) {
    const { value, error } = parseInput(fieldName, inputs[fieldName]);
    values[fieldName] = value;
    if (error) {
      errors[fieldName] = error;
    }
  }
  return { values, errors };
}

/** An error shows at once if `isImmediate`, and otherwise when the user has finished the input. */
export function isErrorVisible(error, isInputFinished) {
  return isRecorded(error) && (error.isImmediate || isInputFinished);
}
