import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import { LinkButton } from "./LinkButton";

/** A heading between cards, with an optional `link` of { label, onPress } at its end. */
export function SectionTitle({ title, link }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" size="title" isBold style={styles.title}>
        {title}
      </AppText>
      {link && <LinkButton {...link} style={styles.link} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },

  title: { flexShrink: 1 },
  // The touch target extends into the gaps between the cards.
  link: { alignItems: "flex-end", marginVertical: -SPACING.md },
});
