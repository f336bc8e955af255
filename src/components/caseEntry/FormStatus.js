import { memo, useContext } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SINGLE_LINE_MAX_FONT_SCALE, SPACING } from "../../constants/theme";
import { CaseFormContext, useDeferredCaseForm } from "../../hooks/useCaseForm";
import { useTheme } from "../../hooks/useTheme";
import { formatList } from "../../i18n/caseText";
import { selectVisibleError } from "../../stores/createCaseFormStore";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

function selectInvalidFieldNames(state) {
  return Object.keys(state.errors);
}

function selectVisibleErrorFieldNames(state) {
  return selectInvalidFieldNames(state).filter(
    (name) => state.errors[name].code !== "required" && selectVisibleError(state, name) !== null,
  );
}

const StatusButton = memo(function StatusButton({ fieldNames, hasVisibleError }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { store, fieldFocus } = useContext(CaseFormContext);
  const fields = formatList(
    t,
    fieldNames.map((name) => t(`field.${name}.inline`)),
  );
  const color = hasVisibleError ? colors.error : colors.primary;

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
      <Icon name={hasVisibleError ? "alert-circle" : "arrow-up-circle-outline"} color={color} />
      <AppText
        size="caption"
        isBold
        color={color}
        maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}
        style={styles.text}
      >
        {t(hasVisibleError ? "caseEntry.checkFields" : "caseEntry.missingFields", { fields })}
      </AppText>
    </Touchable>
  );
});

/** Names the fields that block Evaluate, visible errors first, and moves to the first. */
export function FormStatus() {
  const visibleErrorFieldNames = useDeferredCaseForm(selectVisibleErrorFieldNames);
  const invalidFieldNames = useDeferredCaseForm(selectInvalidFieldNames);
  const hasVisibleError = visibleErrorFieldNames.length > 0;

  return (
    invalidFieldNames.length > 0 && (
      <StatusButton
        fieldNames={hasVisibleError ? visibleErrorFieldNames : invalidFieldNames}
        hasVisibleError={hasVisibleError}
      />
    )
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
