import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";

import { DiscardGuard } from "../common/DiscardGuard";
import { Sheet } from "../common/Sheet";
import { TapGuard } from "../common/TapGuard";
import { OverrideForm } from "./OverrideForm";

const BLANK_INPUT = { finalLevel: null, reasonText: "" };

/** Dismissing the sheet keeps its input for the next opening. Only Cancel clears it. */
export function OverrideSheet({ record, isOpen, isSaving, onClose, onSave }) {
  const { t } = useTranslation();
  const [input, setInput] = useState(BLANK_INPUT);

  const dismiss = () => {
    Keyboard.dismiss();
    onClose();
  };
  const cancel = () => {
    setInput(BLANK_INPUT);
    dismiss();
  };

  return (
    <>
      {isOpen && (
        <Animated.View exiting={FadeOut} style={StyleSheet.absoluteFill}>
          <TapGuard>
            <Sheet title={t("override.title")} onDismiss={dismiss}>
              <OverrideForm
                record={record}
                input={input}
                isSaving={isSaving}
                onChange={setInput}
                onCancel={cancel}
                onSave={onSave}
              />
            </Sheet>
          </TapGuard>
        </Animated.View>
      )}
      <DiscardGuard
        isActive={input.reasonText.trim() !== ""}
        title={t("override.discardTitle")}
        message={t("override.discardMessage")}
      />
    </>
  );
}
