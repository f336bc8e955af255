import { useTranslation } from "react-i18next";

import { BANNER_APPEARANCES } from "../../constants/bannerAppearances";
import { getRecordBanners } from "../../engine/override";
import { BANNER_RULE_IDS } from "../../engine/rulePath";
import { useOpenRule } from "../../hooks/useOpenRule";
import { formatBanner } from "../../i18n/evaluationText";
import { Banner } from "../common/Banner";

export function BannerList({ record }) {
  const { t } = useTranslation();
  const openRule = useOpenRule();

  return getRecordBanners(record).map((banner) => (
    <Banner
      key={banner}
      {...BANNER_APPEARANCES[banner]}
      {...formatBanner(t, banner, record)}
      accessibilityHint={t("rules.openHint")}
      onPress={() => openRule(BANNER_RULE_IDS[banner])}
    />
  ));
}
