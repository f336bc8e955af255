import { StyleSheet, View } from "react-native";

import { RADIUS, SYMBOL_SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { Icon } from "./Icon";

export function IconCircle({ name, toneName = "info", diameter = SYMBOL_SIZES.md }) {
  const tone = useTheme().tones[toneName];
  return (
    <View
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor: tone.fill }]}
    >
      <Icon name={name} size={diameter / 2} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
