import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { AppDialog } from "./AppDialog";
import { AppText } from "./AppText";

/** Asks before a destructive action. */
export function ConfirmDialog({
  title,
  message,
  cancelLabel,
  confirmLabel,
  isConfirmDisabled,
  isBusy,
  onCancel,
  onConfirm,
  children,
}) {
  const { t } = useTranslation();
  const buttons = [
    <AppButton
      key="cancel"
      variant="outline"
      label={cancelLabel ?? t("common.cancel")}
      onPress={onCancel}
    />,
    <AppButton
      key="confirm"
      variant="danger"
      label={confirmLabel}
      isDisabled={isConfirmDisabled}
      isBusy={isBusy}
      onPress={onConfirm}
    />,
  ];
  return (
    <AppDialog title={title} buttons={buttons} onDismiss={onCancel}>
      <AppText isSecondary>{message}</AppText>
      {children}
    </AppDialog>
  );
}
