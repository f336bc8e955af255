import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCaseCounts } from "../../hooks/useCaseCounts";
import { useDeletion } from "../../hooks/useDeletion";
import { useExport } from "../../hooks/useExport";
import { useServices } from "../../hooks/useServices";
import { deleteAllCases } from "../../services/caseService";
import { ExportProgress } from "../common/ExportProgress";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";
import { TypedConfirmDialog } from "../common/TypedConfirmDialog";

export function DataCard() {
  const { t } = useTranslation();
  const services = useServices();
  const caseCount = useCaseCounts().data?.all;
  const [exportJson, progress] = useExport("json");
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const [confirmDeletion, isDeleting] = useDeletion({
    deleteData: () => deleteAllCases(services),
    successKey: "toast.allDeleted",
    onDeleted: () => setIsDeleteOpen(false),
  });

  return (
    <>
      <ListCard>
        <ListRow
          icon="share-outline"
          title={t("settings.export")}
          subtitle={
            caseCount
              ? t("settings.exportCases", { cases: t("common.caseCount", { count: caseCount }) })
              : t("settings.exportFormat")
          }
          onPress={exportJson}
        />
        {progress && <ExportProgress progress={progress} />}
        <ListRow
          icon="trash-outline"
          title={t("settings.deleteAll")}
          subtitle={t("settings.deleteAllSubtitle")}
          isDestructive
          onPress={() => setIsDeleteOpen(true)}
        />
      </ListCard>
      {isDeleteOpen && (
        <TypedConfirmDialog
          title={t("settings.deleteAllTitle")}
          message={t("settings.deleteAllMessage")}
          confirmLabel={t("settings.deleteAllConfirm")}
          isBusy={isDeleting}
          onCancel={() => setIsDeleteOpen(false)}
          onConfirm={confirmDeletion}
        />
      )}
    </>
  );
}
