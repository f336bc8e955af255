import { useState } from "react";
import { useTranslation } from "react-i18next";

import { AppButton } from "../../components/common/AppButton";
import { TypedConfirmDialog } from "../../components/common/TypedConfirmDialog";
import { FailureFrame } from "../../components/startup/FailureFrame";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useServices } from "../../hooks/useServices";
import { resetDatabase } from "../../services/caseService";
import { NewerDatabaseError } from "../../services/storage/errors";
import { showToast } from "../../stores/toastStore";

/** `onRetry` resolves to whether the app started. */
export function DatabaseErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const services = useServices();
  const [isResetOpen, setIsResetOpen] = useState(false);
  const cause = error instanceof NewerDatabaseError ? "newer" : "unreadable";

  const [retryStartup, isRetrying] = useAsyncAction(async () => {
    const hasStarted = await onRetry();
    if (!hasStarted) {
      showToast("databaseError.retryFailed");
    }
  });
  const [resetAndStart, isResetting] = useAsyncAction(async () => {
    await resetDatabase(services);
    setIsResetOpen(false);
    await retryStartup();
  }, "toast.deleteFailed");

  return (
    <FailureFrame
      icon="server-outline"
      title={t(`databaseError.${cause}.title`)}
      message={t(`databaseError.${cause}.message`)}
    >
      <AppButton
        label={t("common.retry")}
        icon="refresh"
        isBusy={isRetrying}
        onPress={retryStartup}
      />
      <AppButton
        label={t("databaseError.reset")}
        variant="dangerOutline"
        onPress={() => setIsResetOpen(true)}
      />
      {isResetOpen && (
        <TypedConfirmDialog
          title={t("databaseError.resetTitle")}
          message={t("databaseError.resetMessage")}
          confirmLabel={t("databaseError.resetConfirm")}
          isBusy={isResetting}
          onCancel={() => setIsResetOpen(false)}
          onConfirm={resetAndStart}
        />
      )}
    </FailureFrame>
  );
}
