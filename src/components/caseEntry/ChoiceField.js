import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { CHOICE_FIELDS } from "../../engine/caseFields";
import { getNews2Points } from "../../engine/news2";
import { useCaseForm, useFormField } from "../../hooks/useCaseForm";
import { formatFieldValue } from "../../i18n/caseText";
import { FieldLabel } from "../common/FieldLabel";
import { FieldMessage } from "../common/FieldMessage";
import { PointsBadge } from "../common/PointsBadge";
import { SegmentedControl } from "../common/SegmentedControl";

/** With `isAbbreviated`, segments show the stored letters and the hint describes the choice. */
export function ChoiceField({ fieldName, isAbbreviated, labelAccessory }) {
  const { t } = useTranslation();
  const { input, errorMessage, setInput, registerElement } = useFormField(fieldName);
  const points = useCaseForm((state) => getNews2Points(state.values, fieldName));
  const label = t(`field.${fieldName}.label`);

  const options = CHOICE_FIELDS[fieldName].map((value) => {
    const name = formatFieldValue(t, fieldName, value);
    return { value, label: isAbbreviated ? value : name, accessibilityLabel: name };
  });
  const hint = isAbbreviated ? t(`field.${fieldName}.hint.${input ?? "blank"}`) : null;

  return (
    <View ref={registerElement} collapsable={false} style={styles.field}>
      <FieldLabel accessory={labelAccessory}>{label}</FieldLabel>
      <View style={styles.row}>
        <SegmentedControl
          label={label}
          options={options}
          value={input}
          hasError={errorMessage !== null}
          onChange={setInput}
          style={styles.fill}
        />
        {points > 0 && !isAbbreviated && <PointsBadge points={points} />}
      </View>
      {(hint || errorMessage) && (
        <View style={styles.row}>
          <FieldMessage error={errorMessage} hint={hint} style={styles.fill} />
          {points > 0 && <PointsBadge points={points} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
});
