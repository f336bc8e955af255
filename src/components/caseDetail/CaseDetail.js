import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useCaseRecord } from "../../hooks/useCaseRecord";
import { RecordState } from "../common/RecordState";
import { ScreenScroll } from "../common/ScreenScroll";
import { StatePill } from "../common/StatePill";
import { DeleteCaseDialog } from "../history/DeleteCaseDialog";
import { CaseHeading } from "../result/CaseHeading";
import { EvaluationCards } from "../result/EvaluationCards";
import { CaseActions } from "./CaseActions";
import { DecisionCard } from "./DecisionCard";
import { EnteredValuesCard } from "./EnteredValuesCard";

/** The body of Case detail, as a screen or a pane. `onClose` is called once the case is gone. */
export function CaseDetail({ caseId, onClose }) {
  const navigation = useNavigation();
  const query = useCaseRecord(caseId);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const record = query.data;

  if (!record) {
    return <RecordState query={query} onClose={onClose} />;
  }
  const { triageCase, decision } = record;
  return (
    <>
      <ScreenScroll hasColumns>
        {decision === null && (
          <CaseHeading triageCase={triageCase} accessory={<StatePill state={triageCase.state} />} />
        )}
        <EvaluationCards
          record={record}
          header={decision && <DecisionCard record={record} />}
          footer={<EnteredValuesCard record={record} />}
          onReviewAssessment={() =>
            navigation.navigate("CaseEntry", { draft: triageCase, focusFieldName: "lifesaving" })
          }
        />
      </ScreenScroll>
      <CaseActions triageCase={triageCase} onDelete={() => setIsDeleteOpen(true)} />
      {isDeleteOpen && (
        <DeleteCaseDialog
          caseId={caseId}
          label={triageCase.label}
          onCancel={() => setIsDeleteOpen(false)}
          onDeleted={() => {
            setIsDeleteOpen(false);
            onClose();
          }}
        />
      )}
    </>
  );
}
