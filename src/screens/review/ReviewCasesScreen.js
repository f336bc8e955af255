import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/common/EmptyState";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { CaseList } from "../../components/history/CaseList";
import { CaseRow } from "../../components/history/CaseRow";
import { useCaseList } from "../../hooks/useCaseList";
import { formatReviewFilter } from "../../i18n/reviewText";

/** The decided cases behind a row or cell of the review summary. */
export function ReviewCasesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const filter = useMemo(() => ({ ...params.filter, isDecided: true }), [params.filter]);
  const list = useCaseList(filter);

  return (
    <ScreenFrame title={formatReviewFilter(t, filter)} hasBackButton>
      <CaseList
        list={list}
        hasBottomInset
        renderRow={(item) => (
          <CaseRow
            item={item}
            hasReason
            onPress={() => navigation.navigate("CaseDetail", { caseId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="document-text-outline"
            title={t("review.noCases.title")}
            message={t("review.noCases.message")}
          />
        }
      />
    </ScreenFrame>
  );
}
