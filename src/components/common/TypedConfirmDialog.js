import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";
import { TextField } from "./TextField";

const UNIVERSAL_KEYWORD = "DELETE";

/** A ConfirmDialog that is confirmed only after DELETE, or its translation, has been typed. */
export function TypedConfirmDialog(dialogProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const isKeywordTyped = [UNIVERSAL_KEYWORD, t("typedConfirm.keyword")].includes(text.trim());
  const hasLetterCaseMismatch = !isKeywordTyped && text.trim().toUpperCase() === UNIVERSAL_KEYWORD;

  return (
    <ConfirmDialog {...dialogProps} isConfirmDisabled={!isKeywordTyped}>
      <TextField
        label={t("typedConfirm.label")}
        value={text}
        onChangeText={setText}
        error={hasLetterCaseMismatch ? t("typedConfirm.capitalLetters") : null}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </ConfirmDialog>
  );
}
