import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CENTERED_COLUMN, SPACING } from "../../constants/theme";
import { QueryState } from "../common/QueryState";
import { SafeEdges } from "../common/SafeEdges";

const MIN_ROW_HEIGHT = 100;

function getItemKey(item) {
  return item.id;
}

/** The virtualized rows of a useCaseList result, or its loading, error or empty state. */
export function CaseList({ list, renderRow, emptyState, hasBottomInset }) {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  if (list.data === undefined) {
    return <QueryState query={list} />;
  }
  if (list.data.items.length === 0) {
    return emptyState;
  }
  return (
    <SafeEdges style={styles.fill}>
      <FlatList
        // A new filter starts at the top, with only the first rows rendered.
        key={JSON.stringify(list.data.filter)}
        testID="case-list"
        data={list.data.items}
        keyExtractor={getItemKey}
        renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
        onEndReached={list.loadNextPage}
        initialNumToRender={Math.ceil(height / MIN_ROW_HEIGHT)}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, hasBottomInset && { paddingBottom: insets.bottom }]}
      />
    </SafeEdges>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { paddingBottom: SPACING.md },
  content: {
    ...CENTERED_COLUMN,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
  },
});
