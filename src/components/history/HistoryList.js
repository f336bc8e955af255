import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CENTERED_COLUMN, SPACING } from "../../constants/theme";
import { CASE_STATES } from "../../engine/caseFields";
import { useLayout } from "../../hooks/useLayout";
import { AppButton } from "../common/AppButton";
import { EmptyState } from "../common/EmptyState";
import { FilterTabs } from "../common/FilterTabs";
import { SafeEdges } from "../common/SafeEdges";
import { CaseList } from "./CaseList";
import { DeleteCaseDialog } from "./DeleteCaseDialog";
import { SearchField } from "./SearchField";
import { SwipeableCaseRow } from "./SwipeableCaseRow";

/** The filters, the search and the rows of a useHistory result. */
export function HistoryList({ history, selectedCaseId, onOpen, onDeleted }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const [itemToDelete, setItemToDelete] = useState(null);
  // A new key remounts the search field, which clears its text.
  const [searchFieldKey, setSearchFieldKey] = useState(0);

  const filterOptions = ["all", ...CASE_STATES].map((value) => ({
    value,
    label: t(`history.filter.${value}`, { total: history.counts?.[value] ?? "" }),
  }));

  const showAllCases = () => {
    history.setStateFilter("all");
    history.setSearchText("");
    setSearchFieldKey(searchFieldKey + 1);
  };

  return (
    <>
      <FilterTabs
        options={filterOptions}
        value={history.stateFilter}
        onChange={history.setStateFilter}
      />
      <SafeEdges>
        <View style={styles.search}>
          <SearchField
            key={searchFieldKey}
            initialText={history.searchText}
            onSearch={history.setSearchText}
          />
        </View>
      </SafeEdges>
      <CaseList
        list={history.list}
        hasBottomInset={hasRail}
        renderRow={(item) => (
          <SwipeableCaseRow
            item={item}
            isSelected={item.id === selectedCaseId}
            onOpen={onOpen}
            onDelete={setItemToDelete}
          />
        )}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t("history.noMatch.title")}
            message={t("history.noMatch.message")}
          >
            <AppButton
              label={t("history.noMatch.showAll")}
              variant="outline"
              onPress={showAllCases}
            />
          </EmptyState>
        }
      />
      {itemToDelete && (
        <DeleteCaseDialog
          caseId={itemToDelete.id}
          label={itemToDelete.label}
          onCancel={() => setItemToDelete(null)}
          onDeleted={() => {
            setItemToDelete(null);
            onDeleted(itemToDelete.id);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
