import { useTranslation } from "react-i18next";

import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../hooks/useServices";
import { deleteCase } from "../../services/caseService";
import { showToast } from "../../stores/toastStore";
import { AppText } from "../common/AppText";
import { ConfirmDialog } from "../common/ConfirmDialog";

export function DeleteCaseDialog({ caseId, label, onCancel, onDeleted }) {
  const { t } = useTranslation();
  const services = useServices();
  const [confirm, isDeleting] = useAsyncAction(async () => {
    await deleteCase(services, caseId);
    showToast("toast.deleted");
    onDeleted();
  }, "toast.deleteFailed");

  return (
    <ConfirmDialog
      title={t("deleteCase.title")}
      message={t("deleteCase.message")}
      confirmLabel={t("deleteCase.confirm")}
      isBusy={isDeleting}
      onCancel={onCancel}
      onConfirm={confirm}
    >
      <AppText isBold isUserText>
        {label}
      </AppText>
    </ConfirmDialog>
  );
}
