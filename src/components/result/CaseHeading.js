import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { useLayout } from "../../hooks/useLayout";
import { formatAge, formatComplaint } from "../../i18n/caseText";
import { isolateUserText } from "../../i18n/formatBidiText";
import { AppText } from "../common/AppText";

export function CaseHeading({ triageCase, accessory }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const age = formatAge(t, triageCase.ageYears);
  const complaint = isolateUserText(formatComplaint(t, triageCase.complaint));

  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <View style={!isNarrow && styles.text}>
        <AppText role="heading" isBold isUserText>
          {triageCase.label}
        </AppText>
        <AppText size="small" isSecondary isUserText>
          {`${age} · ${complaint}`}
        </AppText>
      </View>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  column: { gap: SPACING.xs },
  text: { flex: 1 },
  accessory: { alignSelf: "flex-start" },
});
