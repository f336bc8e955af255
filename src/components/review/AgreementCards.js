import { useTranslation } from "react-i18next";

import { formatReviewFilter } from "../../i18n/reviewText";
import { AcuityBreakdown } from "../common/AcuityBreakdown";
import { Columns } from "../common/Columns";
import { AgreementMatrix } from "./AgreementMatrix";
import { KappaCard } from "./KappaCard";

/** `summary` is the result of summarizeAgreement(countsByLevel). */
export function AgreementCards({ countsByLevel, summary, onOpen }) {
  const { t } = useTranslation();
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
      end={<AgreementMatrix countsByLevel={countsByLevel} onOpen={onOpen} />}
      startFooter={
        <KappaCard kappa={summary.kappa} unavailableReason={summary.kappaUnavailableReason} />
      }
    />
  );
}
