import { useTranslation } from "react-i18next";

import { useCaseForm, useFormField } from "../../hooks/useCaseForm";
import { TextField } from "../common/TextField";

export function LabelField() {
  const { t } = useTranslation();
  const { input, errorMessage, markBlurred, registerElement, focusField } = useFormField("label");
  const setLabel = useCaseForm((state) => state.setLabel);

  return (
    <TextField
      ref={registerElement}
      label={t("field.label.label")}
      value={input}
      error={errorMessage}
      onChangeText={setLabel}
      onBlur={markBlurred}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={() => focusField("ageYears")}
    />
  );
}
