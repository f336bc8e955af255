import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../constants/theme";
import { isAdult } from "../../engine/conditions";
import { scoreNews2, sumNews2Parts } from "../../engine/news2";
import { useCaseForm } from "../../hooks/useCaseForm";
import { selectIsValid } from "../../stores/createCaseFormStore";
import { ActionBar } from "../common/ActionBar";
import { AppButton } from "../common/AppButton";
import { AppText } from "../common/AppText";
import { BandPill } from "../result/BandPill";
import { FormStatus } from "./FormStatus";

function selectScore({ values }) {
  if (!isAdult(values.ageYears)) {
    return null;
  }
  const { news2Total, news2Parts, news2Band } = scoreNews2(values);
  return { sum: sumNews2Parts(news2Parts), isComplete: news2Total !== null, news2Band };
}

function RunningTotal() {
  const { t } = useTranslation();
  const score = useCaseForm(selectScore);

  return (
    score && (
      <View accessible testID="running-total" style={styles.total}>
        <AppText size="caption" isSecondary>
          {t(score.isComplete ? "news2.name" : "news2.nameAtLeast")}
        </AppText>
        <View style={styles.score}>
          <AppText size="heading" isBold>
            {score.sum}
          </AppText>
          {score.news2Band !== "notApplicable" && <BandPill news2Band={score.news2Band} />}
        </View>
      </View>
    )
  );
}

export function FormFooter({ isSaving, onEvaluate }) {
  const { t } = useTranslation();
  const isValid = useCaseForm(selectIsValid);

  return (
    <ActionBar>
      <FormStatus />
      <View style={styles.row}>
        <RunningTotal />
        <AppButton
          label={t("caseEntry.evaluate")}
          isDisabled={!isValid}
          isBusy={isSaving}
          onPress={onEvaluate}
          style={styles.button}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.md },
  total: { flexGrow: 1, minWidth: "50%", maxWidth: "100%" },
  score: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "40%" },
});
