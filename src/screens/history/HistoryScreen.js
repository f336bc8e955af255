import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppButton } from "../../components/common/AppButton";
import { EmptyState } from "../../components/common/EmptyState";
import { Pane } from "../../components/common/Pane";
import { QueryState } from "../../components/common/QueryState";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { DetailPane } from "../../components/history/DetailPane";
import { HistoryList } from "../../components/history/HistoryList";
import { LAYOUT } from "../../constants/theme";
import { useHistory } from "../../hooks/useHistory";
import { useLayout } from "../../hooks/useLayout";

export function HistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { width, isSplit } = useLayout();
  const history = useHistory();
  const [selectedCaseId, setSelectedCaseId] = useState(null);
  const listWidth = isSplit ? Math.min(LAYOUT.listPaneWidth, width / 2) : width;

  const openCase = useCallback(
    (caseId) =>
      isSplit ? setSelectedCaseId(caseId) : navigation.navigate("CaseDetail", { caseId }),
    [isSplit, navigation],
  );
  const deselectCase = (caseId) => caseId === selectedCaseId && setSelectedCaseId(null);

  if (history.list.data === undefined) {
    return (
      <ScreenFrame title={t("tab.History")}>
        <QueryState query={history.list} />
      </ScreenFrame>
    );
  }
  if (!history.list.data.hasCases) {
    // Otherwise the deleted case would still be selected when the next case is added.
    if (selectedCaseId !== null) {
      setSelectedCaseId(null);
    }
    return (
      <ScreenFrame title={t("tab.History")}>
        <EmptyState
          icon="document-text-outline"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
        >
          <AppButton
            label={t("common.newCase")}
            icon="add"
            onPress={() => navigation.navigate("CaseEntry")}
          />
        </EmptyState>
      </ScreenFrame>
    );
  }

  const summaryAction = {
    icon: "stats-chart-outline",
    label: t("review.title"),
    onPress: () => navigation.navigate("ReviewSummary"),
  };
  return (
    <ScreenFrame title={t("tab.History")} action={summaryAction}>
      <View style={styles.panes}>
        <Pane
          width={listWidth}
          innerSide={isSplit ? "end" : null}
          style={isSplit ? { width: listWidth } : styles.fullPane}
        >
          <HistoryList
            history={history}
            selectedCaseId={isSplit ? selectedCaseId : null}
            onOpen={openCase}
            onDeleted={deselectCase}
          />
        </Pane>
        {isSplit && (
          <DetailPane
            width={width - listWidth}
            caseId={selectedCaseId}
            onClose={() => setSelectedCaseId(null)}
          />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: "row" },
  fullPane: { flex: 1 },
});
