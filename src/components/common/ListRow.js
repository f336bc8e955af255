import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { IconCircle } from "./IconCircle";
import { Touchable } from "./Touchable";

/** A row of a ListCard. With `onPress` it is a button that ends in a chevron. */
export function ListRow({ icon, title, subtitle, accessory, isDestructive, onPress, testID }) {
  const { colors } = useTheme();
  const { isTextOnly } = useLayout();
  const content = (
    <>
      {icon && !isTextOnly && (
        <IconCircle name={icon} toneName={isDestructive ? "danger" : "info"} />
      )}
      <View style={styles.text}>
        <AppText isBold color={isDestructive ? colors.error : colors.text}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText size="small" isSecondary>
            {subtitle}
          </AppText>
        )}
      </View>
      {accessory}
    </>
  );

  return onPress ? (
    <Touchable testID={testID} onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-forward" />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
});
