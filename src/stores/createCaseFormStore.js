import { createStore } from "zustand";

import { COMPLAINT_CODES } from "../data/complaints";
import { FORM_FIELD_NAMES, NUMBER_FIELDS } from "../engine/caseFields";
import { createFormInputs, isErrorVisible, parseFormInputs } from "../engine/caseForm";
import { normalizeNumberText } from "../engine/parseNumberInput";

function applyInputs(state, changedInputs) {
  const inputs = { ...state.inputs, ...changedInputs };
  return {
    inputs,
    ...parseFormInputs(inputs),
    blurredFieldNames: state.blurredFieldNames.filter((name) => !(name in changedInputs)),
  };
}

/** Creates the state of one Case entry screen: raw `inputs`, parsed `values` and `errors`. */
export function createCaseFormStore({ initialValues, isLabelEdited }) {
  const initialInputs = createFormInputs(initialValues);

  return createStore((set) => ({
    inputs: initialInputs,
    savedInputs: initialInputs,
    ...parseFormInputs(initialInputs),
    blurredFieldNames: [],
    isLabelEdited,
    isComplaintListed: COMPLAINT_CODES.includes(initialInputs.complaint),

    setInput: (fieldName, input) => {
      const normalizedInput = fieldName in NUMBER_FIELDS ? normalizeNumberText(input) : input;
      set((state) => applyInputs(state, { [fieldName]: normalizedInput }));
    },

    setLabel: (label) =>
      set((state) => ({ ...applyInputs(state, { label }), isLabelEdited: label.trim() !== "" })),

    setTypedComplaint: (complaint) =>
      set((state) => ({ ...applyInputs(state, { complaint }), isComplaintListed: false })),

    setListedComplaint: (complaint, complaintName) =>
      set((state) => ({
        ...applyInputs(state, {
          complaint,
          label: state.isLabelEdited ? state.inputs.label : complaintName,
        }),
        isComplaintListed: true,
      })),

    markBlurred: (fieldName) =>
      set((state) => ({
        blurredFieldNames: [...new Set([...state.blurredFieldNames, fieldName])],
      })),

    markSaved: (savedInputs) => set({ savedInputs }),
  }));
}

export function selectVisibleError(state, fieldName) {
  const error = state.errors[fieldName];
  return isErrorVisible(error, state.blurredFieldNames.includes(fieldName)) ? error : null;
}

export function selectIsValid(state) {
  return Object.keys(state.errors).length === 0;
}

export function selectHasUnsavedChanges(state) {
  return FORM_FIELD_NAMES.some((name) => state.inputs[name] !== state.savedInputs[name]);
}
