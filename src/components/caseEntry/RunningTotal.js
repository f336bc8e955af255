import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { isAdult } from "../../engine/conditions";
import { scoreNews2, sumNews2Parts } from "../../engine/news2";
import { useDeferredCaseForm } from "../../hooks/useCaseForm";
import { AppText } from "../common/AppText";
import { BandPill } from "../result/BandPill";

function selectScore({ values }) {
  if (!isAdult(values.ageYears)) {
    return null;
  }
  const { news2Total, news2Parts, news2Band } = scoreNews2(values);
  return { sum: sumNews2Parts(news2Parts), isComplete: news2Total !== null, news2Band };
}

const Score = memo(function Score({ sum, isComplete, news2Band }) {
  const { t } = useTranslation();
  return (
    <View accessible testID="running-total" style={styles.total}>
      <AppText size="caption" isSecondary>
        {t(isComplete ? "news2.name" : "news2.nameAtLeast")}
      </AppText>
      <View style={styles.score}>
        <AppText size="heading" isBold>
          {sum}
        </AppText>
        {news2Band !== "notApplicable" && <BandPill news2Band={news2Band} />}
      </View>
    </View>
  );
});

export function RunningTotal() {
  const score = useDeferredCaseForm(selectScore);
  return score && <Score {...score} />;
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: "50%", maxWidth: "100%" },
  score: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
});
