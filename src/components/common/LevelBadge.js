import { useTranslation } from "react-i18next";

import { LEVEL_TONES } from "../../constants/theme";
import { formatLevel } from "../../i18n/caseText";
import { Badge } from "./Badge";

/** A null `level` is the final level of a draft. */
export function LevelBadge({ level, size }) {
  const { t } = useTranslation();
  const label = level === null ? t("level.undecided") : formatLevel(t, level);
  return <Badge text={level} tone={LEVEL_TONES[level]} label={label} size={size} />;
}
