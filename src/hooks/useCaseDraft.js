import { useState } from "react";
import { useTranslation } from "react-i18next";

import presets from "../data/presets.json";
import { BLANK_CASE_VALUES } from "../engine/caseForm";
import { formatComplaint } from "../i18n/caseText";
import { saveEvaluatedDraft } from "../services/caseService";
import { createCaseFormStore } from "../stores/createCaseFormStore";
import { useServices } from "./useServices";

function createDraftState({ draft, presetId }, t, generateId) {
  if (draft) {
    const isLabelEdited = draft.label !== formatComplaint(t, draft.complaint);
    return {
      caseId: draft.id,
      sourcePresetId: draft.sourcePresetId,
      isExisting: true,
      store: createCaseFormStore({ initialValues: draft, isLabelEdited }),
    };
  }
  const preset = presets.find(({ id }) => id === presetId);
  const initialValues = preset ? { ...preset.values, label: t(preset.nameKey) } : BLANK_CASE_VALUES;
  return {
    caseId: generateId(),
    sourcePresetId: presetId ?? null,
    isExisting: false,
    store: createCaseFormStore({ initialValues, isLabelEdited: false }),
  };
}

/**
 * Creates the form of one draft from `source`: { draft }, { presetId } or {}. The case id is fixed
 * at the first render, so every save updates the same draft.
 */
export function useCaseDraft(source) {
  const { t } = useTranslation();
  const services = useServices();
  const [{ caseId, sourcePresetId, isExisting, store }] = useState(() =>
    createDraftState(source, t, services.generateId),
  );

  async function saveDraft() {
    const { inputs, values, markSaved } = store.getState();
    await saveEvaluatedDraft(services, caseId, { ...values, sourcePresetId });
    markSaved(inputs);
  }

  return { caseId, isExisting, store, saveDraft };
}
