import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ICON_SIZES, SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "../../constants/theme";
import { CaseFormContext, useCaseForm } from "../../hooks/useCaseForm";
import { useTheme } from "../../hooks/useTheme";
import { formatList } from "../../i18n/caseText";
import { selectVisibleError } from "../../stores/createCaseFormStore";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

function selectWrongFieldNames(state) {
  return Object.keys(state.errors).filter(
    (name) => state.errors[name].code !== "required" && selectVisibleError(state, name) !== null,
  );
}

/** Names the fields that block Evaluate, wrong ones before missing ones, and moves to the first. */
export function FormStatus() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store, fieldFocus } = useContext(CaseFormContext);
  const wrongFieldNames = useCaseForm(selectWrongFieldNames);
  const invalidFieldNames = useCaseForm((state) => Object.keys(state.errors));

  if (invalidFieldNames.length === 0) {
    return null;
  }
  const isWrong = wrongFieldNames.length > 0;
  const fieldNames = isWrong ? wrongFieldNames : invalidFieldNames;
  const fields = formatList(
    t,
    fieldNames.map((name) => t(`field.${name}.inline`)),
  );
  const color = isWrong ? colors.error : colors.primary;

  const moveToField = () => {
    store.getState().markBlurred(fieldNames[0]);
    fieldFocus.focusField(fieldNames[0]);
  };

  return (
    <Touchable
      accessibilityHint={t("caseEntry.statusHint")}
      onPress={moveToField}
      style={styles.row}
    >
      <Icon
        name={isWrong ? "alert-circle" : "arrow-up-circle-outline"}
        size={ICON_SIZES.md}
        color={color}
      />
      <AppText
        size="caption"
        isBold
        color={color}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        style={styles.text}
      >
        {t(isWrong ? "caseEntry.checkFields" : "caseEntry.missingFields", { fields })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginTop: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  text: { flex: 1 },
});
