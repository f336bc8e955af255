import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { AssessmentCard } from "../../components/caseEntry/AssessmentCard";
import { CaseCard } from "../../components/caseEntry/CaseCard";
import { FormFooter } from "../../components/caseEntry/FormFooter";
import { UnsavedFormGuard } from "../../components/caseEntry/UnsavedFormGuard";
import { VitalSignsCard } from "../../components/caseEntry/VitalSignsCard";
import { Columns } from "../../components/common/Columns";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";

import { useCaseDraft } from "../../hooks/useCaseDraft";
import { CaseFormContext } from "../../hooks/useCaseForm";
import { useFieldFocus } from "../../hooks/useFieldFocus";
import { selectIsValid } from "../../stores/createCaseFormStore";

/** Params: `presetId` or `draft` fills the form, and `focusFieldName` moves to a field. */
export function CaseEntryScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { caseId, isExisting, store, saveDraft } = useCaseDraft(params ?? {});
  const { scrollRef, contentRef, fieldFocus } = useFieldFocus();
  const form = useMemo(() => ({ store, fieldFocus }), [store, fieldFocus]);

  const saveAndOpenResult = async () => {
    // The button is disabled one render after the keystroke that invalidates the form.
    if (!selectIsValid(store.getState())) {
      return;
    }
    Keyboard.dismiss();
    await saveDraft();
    navigation.navigate("Result", { caseId });
  };

  useEffect(() => {
    if (params?.focusFieldName) {
      fieldFocus.focusField(params.focusFieldName);
    }
  }, [params, fieldFocus]);

  return (
    <CaseFormContext value={form}>
      <ScreenFrame
        title={t(isExisting ? "caseEntry.editTitle" : "common.newCase")}
        hasBackButton
        hasDemoStrip
      >
        <ScreenScroll ref={scrollRef} contentRef={contentRef} hasInputs hasColumns>
          <Columns start={<CaseCard />} end={<VitalSignsCard />} startFooter={<AssessmentCard />} />
        </ScreenScroll>
        <FormFooter onEvaluate={saveAndOpenResult} />
        <UnsavedFormGuard />
      </ScreenFrame>
    </CaseFormContext>
  );
}
