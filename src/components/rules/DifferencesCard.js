import { useTranslation } from "react-i18next";

import { RULE_VALUES } from "../../i18n/ruleText";
import { BulletList } from "../common/BulletList";
import { Card } from "../common/Card";

/** `differences` are values of RULE_DIFFERENCES. */
export function DifferencesCard({ differences }) {
  const { t } = useTranslation();
  return (
    <Card icon="git-compare-outline" title={t("difference.title")}>
      <BulletList items={differences.map((name) => t(`difference.${name}`, RULE_VALUES))} />
    </Card>
  );
}
