import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/common/EmptyState";
import { ExportProgress } from "../../components/common/ExportProgress";
import { ActionBar } from "../../components/common/ActionBar";
import { QueryState } from "../../components/common/QueryState";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenScroll } from "../../components/common/ScreenScroll";
import { AgreementCards } from "../../components/review/AgreementCards";
import { useAgreement } from "../../hooks/useAgreement";
import { useExport } from "../../hooks/useExport";

export function ReviewSummaryScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAgreement();
  const [exportCsv, progress] = useExport("csv");
  const exportAction = { icon: "share-outline", label: t("review.exportCsv"), onPress: exportCsv };

  const renderBody = () => {
    if (query.data === undefined) {
      return <QueryState query={query} />;
    }
    if (query.data.summary.decidedCount === 0) {
      return (
        <EmptyState
          icon="stats-chart-outline"
          title={t("review.empty.title")}
          message={t("review.empty.message")}
        />
      );
    }
    return (
      <ScreenScroll hasColumns hasBottomInset>
        <AgreementCards
          {...query.data}
          onOpen={(filter) => navigation.navigate("ReviewCases", { filter })}
        />
      </ScreenScroll>
    );
  };

  return (
    <ScreenFrame title={t("review.title")} hasBackButton action={exportAction}>
      {renderBody()}
      {progress && (
        <ActionBar>
          <ExportProgress progress={progress} />
        </ActionBar>
      )}
    </ScreenFrame>
  );
}
