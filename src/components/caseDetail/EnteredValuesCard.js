import { useTranslation } from "react-i18next";
import { Divider } from "react-native-paper";

import { CLINICAL_FIELD_NAMES } from "../../engine/caseFields";
import { formatComplaint, formatFieldValue } from "../../i18n/caseText";
import { formatDateTime } from "../../i18n/formatDate";
import { Card } from "../common/Card";
import { ValueRow } from "../common/ValueRow";

export function EnteredValuesCard({ record: { triageCase, evaluation } }) {
  const { t } = useTranslation();
  return (
    <Card icon="list-outline" title={t("caseDetail.enteredValues")}>
      <ValueRow
        label={t("field.complaint.label")}
        value={formatComplaint(t, triageCase.complaint)}
        isUserText
      />
      {CLINICAL_FIELD_NAMES.map((fieldName) => (
        <ValueRow
          key={fieldName}
          label={t(`field.${fieldName}.label`)}
          value={formatFieldValue(t, fieldName, triageCase[fieldName])}
          isBlank={triageCase[fieldName] === null}
        />
      ))}
      <Divider bold />
      <ValueRow label={t("caseDetail.created")} value={formatDateTime(t, triageCase.createdAt)} />
      <ValueRow
        label={t("caseDetail.evaluated")}
        value={formatDateTime(t, evaluation.evaluatedAt)}
      />
      <ValueRow label={t("caseDetail.rulesVersion")} value={evaluation.engineVersion} />
    </Card>
  );
}
