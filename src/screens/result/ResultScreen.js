import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionBar } from "../../components/common/ActionBar";
import { AppButton } from "../../components/common/AppButton";
import { ButtonRow } from "../../components/common/ButtonRow";
import { LevelBadge } from "../../components/common/LevelBadge";
import { RecordState } from "../../components/common/RecordState";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { CaseHeading } from "../../components/result/CaseHeading";
import { EvaluationCards } from "../../components/result/EvaluationCards";
import { OverrideSheet } from "../../components/result/OverrideSheet";
import { SYMBOL_SIZES } from "../../constants/theme";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useCaseRecord } from "../../hooks/useCaseRecord";
import { useDecision } from "../../hooks/useDecision";
import { formatSuggestedLevel } from "../../i18n/caseText";

// From this many banners, the level card can be outside the viewport, so the heading repeats it.
const REPEATED_LEVEL_MIN_BANNER_COUNT = 3;

export function ResultScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useCaseRecord(params.caseId);
  const [saveDecision, isSaving] = useDecision(params.caseId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const record = query.data;
  useAnnouncement(record && formatSuggestedLevel(t, record.evaluation.suggestedLevel));

  const reviewAssessment = () =>
    navigation.popTo("CaseEntry", { draft: record.triageCase, focusFieldName: "lifesaving" });

  const renderContent = ({ triageCase, evaluation: { suggestedLevel, banners } }) => (
    <>
      <ScreenScroll hasColumns>
        <CaseHeading
          triageCase={triageCase}
          accessory={
            banners.length >= REPEATED_LEVEL_MIN_BANNER_COUNT && (
              <LevelBadge level={suggestedLevel} size={SYMBOL_SIZES.md} />
            )
          }
        />
        <EvaluationCards record={record} onReviewAssessment={reviewAssessment} />
      </ScreenScroll>
      <ActionBar>
        <ButtonRow>
          <AppButton
            label={t("result.override")}
            variant="outline"
            onPress={() => setIsSheetOpen(true)}
          />
          <AppButton
            label={t("result.confirm")}
            isBusy={isSaving}
            onPress={() => saveDecision(suggestedLevel, null)}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );

  return (
    <>
      <View aria-hidden={isSheetOpen && Boolean(record)} style={styles.screen}>
        <ScreenFrame title={t("result.title")} hasBackButton hasDemoStrip>
          {record ? (
            renderContent(record)
          ) : (
            <RecordState query={query} onClose={navigation.goBack} />
          )}
        </ScreenFrame>
      </View>
      <OverrideSheet
        record={record}
        isOpen={isSheetOpen && Boolean(record)}
        isSaving={isSaving}
        onClose={() => setIsSheetOpen(false)}
        onSave={saveDecision}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
