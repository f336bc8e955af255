import { useTranslation } from "react-i18next";

import { Pill } from "../common/Pill";

const BAND_TONE_NAMES = {
  low: "confirmed",
  lowMedium: "warning",
  medium: "warning",
  high: "danger",
  notApplicable: "neutral",
};

/** For an adult, the notApplicable band means that blank vital signs leave it undetermined. */
export function BandPill({ news2Band, isChild }) {
  const { t } = useTranslation();
  const isUndetermined = news2Band === "notApplicable" && !isChild;
  return (
    <Pill
      toneName={BAND_TONE_NAMES[news2Band]}
      label={t(`news2.band.${isUndetermined ? "undetermined" : news2Band}`)}
    />
  );
}
