import { StatusBar } from "expo-status-bar";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { EmptyState } from "../common/EmptyState";
import { SafeEdges } from "../common/SafeEdges";

/** A full-screen error outside the navigator. `children` are its buttons. */
export function FailureFrame({ icon, title, message, children }) {
  useAnnouncement(title);
  return (
    <SafeEdges hasTop hasBottom style={styles.frame}>
      <StatusBar style="auto" />
      <EmptyState icon={icon} toneName="danger" title={title} message={message}>
        {children}
      </EmptyState>
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
