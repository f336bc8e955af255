import { useTranslation } from "react-i18next";

import { summarizeRound } from "../../engine/practice/summarizeRound";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useOpenRule } from "../../hooks/useOpenRule";
import { ActionBar } from "../common/ActionBar";
import { AcuityBreakdown } from "../common/AcuityBreakdown";
import { AppButton } from "../common/AppButton";
import { Banner } from "../common/Banner";
import { ButtonRow } from "../common/ButtonRow";
import { Footnote } from "../common/Footnote";
import { ListCard } from "../common/ListCard";
import { ListRow } from "../common/ListRow";
import { ScreenScroll } from "../common/ScreenScroll";
import { SectionTitle } from "../common/SectionTitle";

/** `onStartRound` receives the rule ids to focus on; the array is empty for a mixed round. */
export function RoundSummary({ round, roundCode, answers, onStartRound }) {
  const { t } = useTranslation();
  const openRule = useOpenRule();
  const { matchedCount, lessUrgentCount, moreUrgentCount, missedRuleIds } = summarizeRound(
    round,
    answers,
  );
  const hasMissedRules = missedRuleIds.length > 0;
  const caption = t("practice.summary.caption", { total: round.length });
  useAnnouncement(`${matchedCount} ${caption}`);

  const rows = Object.entries({
    same: matchedCount,
    lower: lessUrgentCount,
    higher: moreUrgentCount,
  }).map(([acuity, count]) => ({ acuity, count, label: t(`practice.feedback.${acuity}`) }));

  return (
    <>
      <ScreenScroll>
        <AcuityBreakdown figure={matchedCount} caption={caption} rows={rows} />
        {hasMissedRules ? (
          <>
            <SectionTitle title={t("practice.summary.missedRules")} />
            <ListCard>
              {missedRuleIds.map((ruleId) => (
                <ListRow
                  key={ruleId}
                  icon="book-outline"
                  title={t(`rule.${ruleId}.title`)}
                  onPress={() => openRule(ruleId)}
                />
              ))}
            </ListCard>
          </>
        ) : (
          <Banner
            toneName="confirmed"
            icon="ribbon"
            title={t("practice.summary.allMatchedTitle")}
            message={t("practice.summary.allMatchedMessage")}
          />
        )}
        <Footnote icon="people-outline" text={t("practice.summary.shareCode", { roundCode })} />
      </ScreenScroll>
      <ActionBar>
        <ButtonRow>
          <AppButton
            label={t("practice.summary.newRound")}
            variant={hasMissedRules ? "outline" : "primary"}
            onPress={() => onStartRound([])}
          />
          {hasMissedRules && (
            <AppButton
              label={t("practice.summary.focusedRound")}
              onPress={() => onStartRound(missedRuleIds)}
            />
          )}
        </ButtonRow>
      </ActionBar>
    </>
  );
}
