import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING, SYMBOL_SIZES } from "../../constants/theme";
import { AppText } from "./AppText";
import { IconCircle } from "./IconCircle";

/** Fills a screen that has no content or failed. `children` are its buttons. */
export function EmptyState({ icon, toneName, title, message, children }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <IconCircle name={icon} toneName={toneName} diameter={SYMBOL_SIZES.lg} />
      <View style={styles.text}>
        <AppText role="heading" size="heading" isBold isCentered>
          {title}
        </AppText>
        <AppText isSecondary isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.buttons}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  text: { gap: SPACING.xs, width: "100%", maxWidth: 400 },
  buttons: { gap: SPACING.md, minWidth: 160, maxWidth: "100%" },
});
