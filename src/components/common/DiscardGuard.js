import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { ConfirmDialog } from "./ConfirmDialog";

/** While `isActive`, asks before the screen is left by a back button or gesture. */
export function DiscardGuard({ isActive, title, message, cancelLabel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(isActive, ({ data: { action } }) => {
    // The stack is reset only after a decision has been stored.
    if (action.type === "RESET") {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setPendingAction(action);
    }
  });

  if (pendingAction === null) {
    return null;
  }
  return (
    <ConfirmDialog
      title={title}
      message={message}
      cancelLabel={cancelLabel ?? t("common.keepEditing")}
      confirmLabel={t("common.discard")}
      onCancel={() => setPendingAction(null)}
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
    />
  );
}
