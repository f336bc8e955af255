import { StyleSheet, View } from "react-native";

import { useDialogStore } from "../../stores/dialogStore";

/** Hides the app from screen readers while a dialog is open, which Paper's Modal does not. */
export function DialogBackground({ children }) {
  const isDialogOpen = useDialogStore((state) => state.openCount > 0);
  return (
    <View aria-hidden={isDialogOpen} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
