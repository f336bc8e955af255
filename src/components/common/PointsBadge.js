import { memo } from "react";
import { useTranslation } from "react-i18next";

import { useTheme } from "../../hooks/useTheme";
import { Badge } from "./Badge";

/** NEWS2 points. Null `points` belong to a blank vital sign. */
export const PointsBadge = memo(function PointsBadge({ points }) {
  const { t } = useTranslation();
  const { pointTones } = useTheme();
  return (
    <Badge
      text={points > 0 ? `+${points}` : points}
      tone={pointTones[points]}
      label={points === null ? t("news2.notScored") : t("news2.points", { count: points })}
    />
  );
});
