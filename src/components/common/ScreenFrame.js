import { StyleSheet, View } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { DemoStrip } from "./DemoStrip";
import { ScreenHeader } from "./ScreenHeader";

/** The frame of every screen. `header` replaces the standard blue header. */
export function ScreenFrame({ title, hasBackButton, action, header, hasDemoStrip, children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      {header ?? <ScreenHeader title={title} hasBackButton={hasBackButton} action={action} />}
      {hasDemoStrip && <DemoStrip />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
