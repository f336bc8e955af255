import { StyleSheet, View } from "react-native";

import { ICON_SIZES, RADIUS, SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A tinted notice. With `onPress` it is a button that ends in a chevron. */
export function Banner({ toneName, icon, title, message, onPress, accessibilityHint }) {
  const { fill, text } = useTheme().tones[toneName];
  const { isTextOnly } = useLayout();
  const style = [styles.banner, { backgroundColor: fill }];
  const content = (
    <>
      {!isTextOnly && <Icon name={icon} color={text} style={styles.icon} />}
      <View style={styles.text}>
        <AppText isBold color={text}>
          {title}
        </AppText>
        <AppText size="small" color={text}>
          {message}
        </AppText>
      </View>
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} accessibilityHint={accessibilityHint} style={style}>
      {content}
      <Icon name="chevron-forward" size={ICON_SIZES.sm} color={text} style={styles.chevron} />
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    borderRadius: RADIUS.card,
    padding: SPACING.md,
  },
  icon: { marginTop: SPACING.xxs },
  text: { flex: 1 },
  chevron: { alignSelf: "center" },
});
