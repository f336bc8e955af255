import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "../../hooks/useTheme";
import { AppButton } from "./AppButton";
import { EmptyState } from "./EmptyState";

/** The loading or error state of a useCaseQuery result whose `data` is undefined. */
export function QueryState({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.hasError) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        toneName="danger"
        title={t("loadError.title")}
        message={t("loadError.message")}
      >
        <AppButton label={t("common.retry")} icon="refresh" onPress={query.retryQuery} />
      </EmptyState>
    );
  }
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      accessible
      accessibilityLabel={t("common.loading")}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flex: 1 },
});
