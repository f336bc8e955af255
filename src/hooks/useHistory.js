import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { COMPLAINT_CODES } from "../data/complaints";
import { formatComplaint } from "../i18n/caseText";
import { normalizeSearchText } from "../utils/normalizeSearchText";
import { useCaseCounts } from "./useCaseCounts";
import { useCaseList } from "./useCaseList";

function createSearch(t, searchText) {
  const text = normalizeSearchText(searchText);
  if (text === "") {
    return undefined;
  }
  const complaintCodes = COMPLAINT_CODES.filter((code) =>
    normalizeSearchText(formatComplaint(t, code)).includes(text),
  );
  return { text: searchText, complaintCodes };
}

/** The state filter, the search and the matching cases of the History screen. */
export function useHistory() {
  const { t } = useTranslation();
  const [stateFilter, setStateFilter] = useState("all");
  const [searchText, setSearchText] = useState("");
  const search = useMemo(() => createSearch(t, searchText), [t, searchText]);
  const filter = useMemo(
    () => ({ state: stateFilter === "all" ? undefined : stateFilter, search }),
    [stateFilter, search],
  );
  const list = useCaseList(filter);
  const counts = useCaseCounts(search);

  const retryQuery = () => {
    list.retryQuery();
    counts.retryQuery();
  };

  return {
    stateFilter,
    setStateFilter,
    searchText,
    setSearchText,
    list: { ...list, retryQuery },
    counts: counts.data,
  };
}
