import { useTranslation } from "react-i18next";

import { Card } from "../common/Card";
import { Footnote } from "../common/Footnote";
import { PairRow } from "../common/PairRow";
import { ComplaintField } from "./ComplaintField";
import { LabelField } from "./LabelField";
import { NumberField } from "./NumberField";

export function CaseCard() {
  const { t } = useTranslation();
  return (
    <Card icon="person-outline" title={t("caseEntry.case")}>
      <ComplaintField />
      <PairRow
        startFlex={2}
        start={<LabelField />}
        end={<NumberField fieldName="ageYears" nextFieldName="respRate" />}
      />
      <Footnote icon="shield-checkmark-outline" text={t("caseEntry.noRealData")} />
    </Card>
  );
}
