import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { CaseDetail } from "../caseDetail/CaseDetail";
import { DemoStrip } from "../common/DemoStrip";
import { EmptyState } from "../common/EmptyState";
import { Pane } from "../common/Pane";

/** Case detail beside the History list. `caseId` is null while no case is selected. */
export function DetailPane({ width, caseId, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Pane
      width={width}
      innerSide="start"
      style={[styles.pane, { borderStartColor: colors.divider }]}
    >
      <DemoStrip />
      {caseId === null ? (
        <EmptyState
          icon="reader-outline"
          title={t("history.noSelection.title")}
          message={t("history.noSelection.message")}
        />
      ) : (
        <CaseDetail key={caseId} caseId={caseId} onClose={onClose} />
      )}
    </Pane>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderStartWidth: 1 },
});
