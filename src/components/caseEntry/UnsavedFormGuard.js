import { useTranslation } from "react-i18next";

import { useCaseForm } from "../../hooks/useCaseForm";
import { selectHasUnsavedChanges } from "../../stores/createCaseFormStore";
import { DiscardGuard } from "../common/DiscardGuard";

export function UnsavedFormGuard() {
  const { t } = useTranslation();
  const hasUnsavedChanges = useCaseForm(selectHasUnsavedChanges);
  return (
    <DiscardGuard
      isActive={hasUnsavedChanges}
      title={t("caseEntry.discardTitle")}
      message={t("caseEntry.discardMessage")}
    />
  );
}
