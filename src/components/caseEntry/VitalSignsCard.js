import { useTranslation } from "react-i18next";

import { isAdult } from "../../engine/conditions";
import { useCaseForm } from "../../hooks/useCaseForm";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { PairRow } from "../common/PairRow";
import { ChoiceField } from "./ChoiceField";
import { NumberField } from "./NumberField";

function PointsCaption() {
  const { t } = useTranslation();
  const hasPoints = useCaseForm((state) => isAdult(state.values.ageYears));
  return (
    hasPoints && (
      <AppText size="caption" isSecondary>
        {t("caseEntry.news2Points")}
      </AppText>
    )
  );
}

export function VitalSignsCard() {
  const { t } = useTranslation();
  return (
    <Card icon="pulse-outline" title={t("caseEntry.vitalSigns")} accessory={<PointsCaption />}>
      <PairRow
        start={<NumberField fieldName="respRate" nextFieldName="spo2" />}
        end={<NumberField fieldName="spo2" nextFieldName="systolicBp" />}
      />
      <PairRow
        start={<NumberField fieldName="systolicBp" nextFieldName="heartRate" />}
        end={<NumberField fieldName="heartRate" nextFieldName="tempC" />}
      />
      <PairRow
        start={<NumberField fieldName="tempC" nextFieldName="pain" />}
        end={<ChoiceField fieldName="onOxygen" />}
      />
      <ChoiceField fieldName="consciousness" isAbbreviated />
      <PairRow start={<NumberField fieldName="pain" hint={t("field.pain.hint")} />} />
    </Card>
  );
}
