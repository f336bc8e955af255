import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../constants/theme";
import { useFormField } from "../../hooks/useCaseForm";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common/AppText";
import { FieldLabel } from "../common/FieldLabel";
import { Touchable } from "../common/Touchable";

/** A switch whose target is the whole row. */
export function FlagField({ fieldName }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { input: isOn, setInput, registerElement } = useFormField(fieldName);
  const label = t(`field.${fieldName}.label`);
  const hint = t(`field.${fieldName}.hint`);

  return (
    <Touchable
      ref={registerElement}
      role="switch"
      aria-checked={isOn}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => setInput(!isOn)}
      style={styles.row}
    >
      <View style={styles.text}>
        <FieldLabel>{label}</FieldLabel>
        <AppText size="caption" isSecondary>
          {hint}
        </AppText>
      </View>
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.primary : colors.outline },
        ]}
      >
        <View
          style={[styles.thumb, { backgroundColor: isOn ? colors.onPrimary : colors.onHeader }]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  track: { flexDirection: "row", width: 48, borderRadius: RADIUS.round, padding: 3 },
  trackOn: { justifyContent: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.round },
});
