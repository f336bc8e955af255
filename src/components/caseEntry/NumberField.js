import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { FONTS, SPACING, TEXT_SIZES } from "../../constants/theme";
import { NUMBER_FIELDS } from "../../engine/caseFields";
import { getNews2Points } from "../../engine/news2";
import { useDeferredCaseForm, useFormField } from "../../hooks/useCaseForm";
import { AppText } from "../common/AppText";
import { PointsBadge } from "../common/PointsBadge";
import { TextField } from "../common/TextField";

const UnitAndPoints = memo(function UnitAndPoints({ fieldName }) {
  const { t } = useTranslation();
  const points = useDeferredCaseForm((state) => getNews2Points(state.values, fieldName));
  return (
    <View style={styles.accessory}>
      <AppText size="caption" isSecondary>
        {t(`field.${fieldName}.unit`)}
      </AppText>
      {points > 0 && <PointsBadge points={points} />}
    </View>
  );
});

/** `nextFieldName` is the field that the keyboard's Next key moves to. */
export function NumberField({ fieldName, nextFieldName, hint }) {
  const { t } = useTranslation();
  const { input, errorMessage, setInput, markBlurred, registerElement, focusField } =
    useFormField(fieldName);

  return (
    <TextField
      ref={registerElement}
      label={t(`field.${fieldName}.label`)}
      value={input}
      error={errorMessage}
      hint={hint}
      onChangeText={setInput}
      onBlur={markBlurred}
      inputMode={NUMBER_FIELDS[fieldName].decimals > 0 ? "decimal" : "numeric"}
      returnKeyType={nextFieldName ? "next" : "done"}
      // iOS number pads have no return key; this label adds one above the keyboard.
      inputAccessoryViewButtonLabel={t(nextFieldName ? "common.next" : "common.done")}
      submitBehavior={nextFieldName ? "submit" : "blurAndSubmit"}
      onSubmitEditing={() => nextFieldName && focusField(nextFieldName)}
      endAccessory={<UnitAndPoints fieldName={fieldName} />}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.bold, fontSize: TEXT_SIZES.title.fontSize, paddingEnd: 0 },
  accessory: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingEnd: SPACING.sm,
  },
});
