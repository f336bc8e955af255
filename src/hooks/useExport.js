import { useState } from "react";
import { useTranslation } from "react-i18next";

import { exportHistory } from "../services/export/exportHistory";
import { showToast } from "../stores/toastStore";
import { useAsyncAction } from "./useAsyncAction";
import { useServices } from "./useServices";

/** Returns [runExport, progress]. `progress` is { exportedCount, totalCount }, or null if idle. */
export function useExport(format) {
  const { t } = useTranslation();
  const services = useServices();
  const [progress, setProgress] = useState(null);

  const [runExport] = useAsyncAction(async () => {
    try {
      const notice = t("export.notice");
      const outcome = await exportHistory({ services, format, notice, onProgress: setProgress });
      // The share sheet does not report whether the user sent the file.
      if (outcome !== "shared") {
        showToast(`export.${outcome}`);
      }
    } finally {
      setProgress(null);
    }
  }, "export.failed");

  return [runExport, progress];
}
