import { useTranslation } from "react-i18next";

import { useDeletion } from "../../hooks/useDeletion";
import { useServices } from "../../hooks/useServices";
import { deleteCase } from "../../services/caseService";
import { AppText } from "../common/AppText";
import { ConfirmDialog } from "../common/ConfirmDialog";

export function DeleteCaseDialog({ caseId, label, onCancel, onDeleted }) {
  const { t } = useTranslation();
  const services = useServices();
  const [confirmDeletion, isDeleting] = useDeletion({
    deleteData: () => deleteCase(services, caseId),
    successKey: "toast.deleted",
    onDeleted,
  });

  return (
    <ConfirmDialog
      title={t("deleteCase.title")}
      message={t("deleteCase.message")}
      confirmLabel={t("deleteCase.confirm")}
      isBusy={isDeleting}
      onCancel={onCancel}
      onConfirm={confirmDeletion}
    >
      <AppText isBold isUserText>
        {label}
      </AppText>
    </ConfirmDialog>
  );
}
