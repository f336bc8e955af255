import { StyleSheet } from "react-native";

import { ICON_SIZES, TOUCH_TARGET_SIZE } from "../../constants/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, color, ...touchableProps }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={ICON_SIZES.lg} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, alignItems: "center", justifyContent: "center" },
});
