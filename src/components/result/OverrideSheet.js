import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import Animated, { FadeOut } from "react-native-reanimated";

import { DiscardGuard } from "../common/DiscardGuard";
import { Sheet } from "../common/Sheet";
import { TapGuard } from "../common/TapGuard";
import { OverrideForm } from "./OverrideForm";

const BLANK_INPUT = { finalLevel: null, reasonText: "" };

/** Closing the sheet keeps its input, and leaving the screen with a typed reason asks first. */
export function OverrideSheet({ record, isOpen, isSaving, onClose, onSave }) {
  const { t } = useTranslation();
  const [input, setInput] = useState(BLANK_INPUT);
  const [reasonOffset, setReasonOffset] = useState(0);

  const closeSheet = () => {
    Keyboard.dismiss();
    onClose();
  };

  return (
    <>
      {isOpen && (
        <Animated.View exiting={FadeOut} style={StyleSheet.absoluteFill}>
          <TapGuard>
            <Sheet title={t("override.title")} inputOffset={reasonOffset} onDismiss={closeSheet}>
              <OverrideForm
                record={record}
                input={input}
                isSaving={isSaving}
                onChange={setInput}
                onCancel={closeSheet}
                onReasonLayout={({ nativeEvent }) => setReasonOffset(nativeEvent.layout.y)}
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
