import { memo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { CARD_SHADOW, RADIUS, SINGLE_LINE_MAX_FONT_SCALE } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { CaseRow } from "./CaseRow";

// Not a button: ReanimatedSwipeable's right container covers its left one and takes the touches.
function DeleteIndicator() {
  const { t } = useTranslation();
  const { fill, text } = useTheme().tones.destructive;
  return (
    <View aria-hidden style={[styles.indicator, { backgroundColor: fill }]}>
      <Icon name="trash-outline" color={text} />
      <AppText size="small" isBold color={text} maxFontSizeMultiplier={SINGLE_LINE_MAX_FONT_SCALE}>
        {t("common.delete")}
      </AppText>
    </View>
  );
}

function renderIndicator() {
  return <DeleteIndicator />;
}

/** A swipe towards the start calls `onDelete`; screen readers get it as a custom action. */
export const SwipeableCaseRow = memo(function SwipeableCaseRow({
  item,
  isSelected,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation();
  const { isRightToLeft } = useTheme();
  const swipeableRef = useRef(null);
  // ReanimatedSwipeable names the physical sides.
  const sideProps = isRightToLeft
    ? { renderLeftActions: renderIndicator }
    : { renderRightActions: renderIndicator };

  const requestDelete = () => {
    swipeableRef.current?.close();
    onDelete(item);
  };

  return (
    <ReanimatedSwipeable
      {...sideProps}
      ref={swipeableRef}
      testID="case-swipeable"
      overshootLeft={false}
      overshootRight={false}
      onSwipeableWillOpen={requestDelete}
      containerStyle={styles.container}
    >
      <CaseRow
        item={item}
        isSelected={isSelected}
        onPress={() => onOpen(item.id)}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={requestDelete}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card, boxShadow: CARD_SHADOW },
  indicator: { width: 88, alignItems: "center", justifyContent: "center" },
});
