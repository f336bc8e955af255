import { StyleSheet, TextInput, View } from "react-native";
import { TextInput as PaperTextInput } from "react-native-paper";

import { FONTS, RADIUS, SPACING, TEXT_SIZES, CONTROL_HEIGHT } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { FieldLabel } from "./FieldLabel";
import { FieldMessage } from "./FieldMessage";

// Paper animates its floating label on every keystroke, even when there is no such label.
const UNANIMATED_THEME = { animation: { scale: 0 } };

/** An outlined input with a static label above it and its message below it. */
export function TextField({
  label,
  labelAccessory,
  error,
  hint,
  startAccessory,
  endAccessory,
  InputComponent = TextInput,
  inputStyle,
  ...inputProps
}) {
  const { colors, isRightToLeft } = useTheme();

  // Paper's own input style has a fixed height, and Paper caps the text scale at 1.5.
  const renderInput = ({ style: paperStyle, maxFontSizeMultiplier, ...nativeProps }) => (
    <View style={styles.row}>
      {startAccessory}
      <InputComponent
        {...nativeProps}
        style={[
          styles.input,
          nativeProps.multiline && styles.multilineInput,
          // Unlike Text, TextInput does not swap left and right.
          { color: colors.text, textAlign: isRightToLeft ? "right" : "left" },
          inputStyle,
        ]}
      />
      {endAccessory}
    </View>
  );

  return (
    <View style={styles.field}>
      {label !== undefined && <FieldLabel accessory={labelAccessory}>{label}</FieldLabel>}
      <PaperTextInput
        mode="outlined"
        theme={UNANIMATED_THEME}
        dense
        aria-label={label}
        accessibilityHint={error || hint}
        error={Boolean(error)}
        autoComplete="off"
        importantForAutofill="no"
        disableFullscreenUI
        outlineStyle={[styles.outline, { backgroundColor: colors.surface }]}
        render={renderInput}
        {...inputProps}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.control },
  row: { flexDirection: "row", alignItems: "center" },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONTS.regular,
    fontSize: TEXT_SIZES.body.fontSize,
  },
  multilineInput: { minHeight: 88, maxHeight: 160, textAlignVertical: "top" },
});
