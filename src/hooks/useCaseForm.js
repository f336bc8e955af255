import { createContext, useContext, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { formatInputError } from "../i18n/caseText";
import { selectVisibleError } from "../stores/createCaseFormStore";

// The value is { store, fieldFocus }: see createCaseFormStore and useFieldFocus.
export const CaseFormContext = createContext(null);

/** Re-renders the caller only when the result of `selector` changes. */
export function useCaseForm(selector) {
  return useStore(useContext(CaseFormContext).store, useShallow(selector));
}

/** Like useCaseForm, but the keystroke is painted first. Pass the result to a memoized child. */
export function useDeferredCaseForm(selector) {
  return useDeferredValue(useCaseForm(selector));
}

/** Returns the input, the visible error message and the handlers of one field. */
export function useFormField(fieldName) {
  const { t } = useTranslation();
  const { store, fieldFocus } = useContext(CaseFormContext);
  const input = useCaseForm((state) => state.inputs[fieldName]);
  const error = useCaseForm((state) => selectVisibleError(state, fieldName));

  return {
    input,
    errorMessage: error && formatInputError(t, fieldName, error),
    setInput: (nextInput) => store.getState().setInput(fieldName, nextInput),
    markBlurred: () => store.getState().markBlurred(fieldName),
    registerElement: (element) => fieldFocus.registerElement(fieldName, element),
    focusField: fieldFocus.focusField,
  };
}
