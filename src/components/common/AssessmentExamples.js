import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import { BulletList } from "./BulletList";

/** What counts for `fieldName`: lifesaving, highRisk or resources. */
export function AssessmentExamples({ fieldName }) {
  const { t } = useTranslation();
  const groups = t(`examples.${fieldName}`, { returnObjects: true });

  return Object.values(groups).map(({ title, items }) => (
    <View key={title} style={styles.group}>
      <AppText role="heading" size="small" isBold>
        {title}
      </AppText>
      <BulletList items={items} />
    </View>
  ));
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
});
