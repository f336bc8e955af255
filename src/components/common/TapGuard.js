import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";

import { TAP_GUARD_MS } from "../../constants/timing";

/**
 * Absorbs touches for TAP_GUARD_MS after its screen gains focus, so that the second tap of a
 * double tap cannot reach the control that appears under the finger.
 */
export function TapGuard({ children }) {
  const [isEnabled, setIsEnabled] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(() => setIsEnabled(true), TAP_GUARD_MS);
      return () => {
        clearTimeout(timeoutId);
        setIsEnabled(false);
      };
    }, []),
  );

  return (
    <View collapsable={false} style={[styles.fill, !isEnabled && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  blocked: { pointerEvents: "box-only" },
});
