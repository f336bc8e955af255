import Ionicons from "@expo/vector-icons/Ionicons";
import { StyleSheet } from "react-native";

import { ICON_SIZES } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";

const DIRECTIONAL_NAME = /^(chevron|arrow)-(back|forward)/;

/** A decorative Ionicons glyph. Back and forward glyphs mirror in a right-to-left layout. */
export function Icon({ name, size = ICON_SIZES.md, color, style }) {
  const { colors, isRightToLeft } = useTheme();
  const isMirrored = isRightToLeft && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.secondaryText}
      style={[isMirrored && styles.mirrored, style]}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
