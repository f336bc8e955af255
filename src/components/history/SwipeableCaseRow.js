import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { CARD_SHADOW, RADIUS, SINGLE_LINE_MAX_FONT_SCALE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { CaseRow } from "./CaseRow";

function DeleteAction({ onPress }) {
  const { t } = useTranslation();
  const { fill, text } = useTheme().tones.destructive;
  return (
    <Touchable onPress={onPress} style={[styles.action, { backgroundColor: fill }]}>
      <Icon name="trash-outline" color={text} />
      <AppText size="small" isBold color={text} maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {t("common.delete")}
      </AppText>
    </Touchable>
  );
}

/** A swipe towards the start reveals Delete; screen readers get it as a custom action. */
export const SwipeableCaseRow = memo(function SwipeableCaseRow({
  item,
  isSelected,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);

  // The placeholder has the width of the button, which exists only once a swipe has begun.
  const renderAction = (progress, translation, swipeable) =>
    isRevealed ? (
      <DeleteAction
        onPress={() => {
          swipeable.close();
          onDelete(item);
        }}
      />
    ) : (
      <View style={styles.action} />
    );
  // ReanimatedSwipeable names the physical sides.
  const actionProps = isRightToLeft
    ? { renderLeftActions: renderAction }
    : { renderRightActions: renderAction };

  return (
    <ReanimatedSwipeable
      {...actionProps}
      testID="case-swipeable"
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      containerStyle={styles.container}
    >
      <CaseRow
        item={item}
        isSelected={isSelected}
        onPress={() => !isRevealed && onOpen(item.id)}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={() => onDelete(item)}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  action: { width: 88, alignItems: "center", justifyContent: "center" },
});
