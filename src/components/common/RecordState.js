import { useTranslation } from "react-i18next";

import { AppButton } from "./AppButton";
import { EmptyState } from "./EmptyState";
import { QueryState } from "./QueryState";

/** The loading, error or not-found state of a useCaseRecord result without a record. */
export function RecordState({ query, onClose }) {
  const { t } = useTranslation();

  if (query.data === undefined) {
    return <QueryState query={query} />;
  }
  return (
    <EmptyState
      icon="document-outline"
      title={t("caseNotFound.title")}
      message={t("caseNotFound.message")}
    >
      <AppButton label={t("common.close")} onPress={onClose} />
    </EmptyState>
  );
}
