import { useTranslation } from "react-i18next";

import { useLayout } from "../../hooks/useLayout";
import { formatReviewFilter } from "../../i18n/reviewText";
import { AcuityBreakdown } from "../common/AcuityBreakdown";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Columns } from "../common/Columns";
import { AgreementList } from "./AgreementList";
import { AgreementMatrix } from "./AgreementMatrix";
import { KappaCard } from "./KappaCard";

/** `summary` is the result of summarizeAgreement(countsByLevel). */
export function AgreementCards({ countsByLevel, summary, onOpen }) {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const AgreementTable = isNarrow ? AgreementList : AgreementMatrix;
  const { decidedCount, confirmedCount, higherCount, lowerCount } = summary;
  const rows = Object.entries({ same: confirmedCount, higher: higherCount, lower: lowerCount }).map(
    ([acuity, count]) => ({
      acuity,
      count,
      label: formatReviewFilter(t, { acuityChange: acuity }),
      onPress: () => onOpen({ acuityChange: acuity }),
    }),
  );

  return (
    <Columns
      start={
        <AcuityBreakdown
          figure={`${Math.round((confirmedCount / decidedCount) * 100)}%`}
          caption={t("review.confirmedShare", { count: decidedCount })}
          rows={rows}
        />
      }
      end={
        <Card icon="grid-outline" title={t("review.matrix.title")}>
          <AgreementTable countsByLevel={countsByLevel} onOpen={onOpen} />
          {!isNarrow && (
            <AppText size="caption" isSecondary>
              {t("review.matrix.hint")}
            </AppText>
          )}
        </Card>
      }
      startFooter={
        <KappaCard kappa={summary.kappa} unavailableReason={summary.kappaUnavailableReason} />
      }
    />
  );
}
