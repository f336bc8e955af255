import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { isErrorVisible } from "../../engine/caseForm";
import { normalizeNumberText } from "../../engine/parseNumberInput";
import {
  FOCUSED_CODE_LENGTH,
  MIXED_CODE_LENGTH,
  parseRoundCode,
} from "../../engine/practice/roundCode";
import { AppButton } from "../common/AppButton";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { TextField } from "../common/TextField";

const CODE_LENGTHS = { mixedLength: MIXED_CODE_LENGTH, focusedLength: FOCUSED_CODE_LENGTH };

export function JoinRoundCard({ onJoin }) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { value: roundCode, error } = parseRoundCode(text);

  const changeText = (nextText) => {
    setText(normalizeNumberText(nextText));
    setIsSubmitted(false);
  };
  const submitCode = () => {
    setIsSubmitted(true);
    if (error === null) {
      Keyboard.dismiss();
      onJoin(roundCode);
    }
  };

  return (
    <Card icon="people-outline" title={t("practice.join.title")}>
      <AppText size="small" isSecondary>
        {t("practice.join.message")}
      </AppText>
      <TextField
        label={t("practice.join.label")}
        value={text}
        error={
          isErrorVisible(error, isSubmitted)
            ? t(`practice.join.error.${error.code}`, CODE_LENGTHS)
            : null
        }
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        inputMode="numeric"
        returnKeyType="go"
        inputAccessoryViewButtonLabel={t("practice.join.button")}
      />
      <AppButton label={t("practice.join.button")} variant="outline" onPress={submitCode} />
    </Card>
  );
}
