import { Pressable, StyleSheet } from "react-native";

import { PRESSED_OPACITY, TOUCH_TARGET_SIZE } from "../../constants/theme";

/** A pressable area with a pressed state and the minimum target height. */
export function Touchable({ role = "button", style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE },
  pressed: { opacity: PRESSED_OPACITY },
});
