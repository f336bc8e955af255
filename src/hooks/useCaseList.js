import { useCallback, useRef, useState } from "react";

import { showToast } from "../stores/toastStore";
import { useCaseQuery } from "./useCaseQuery";
import { useServices } from "./useServices";

export const PAGE_SIZE = 30;

async function hasAnyCase(caseRepository) {
  const { items } = await caseRepository.listCases({ filter: {}, cursor: null, limit: 1 });
  return items.length > 0;
}

/**
 * Pages through the cases that match `filter`, which must be memoized. `data` is
 * { items, nextCursor, filter, hasCases }, and belongs to the previous filter until the new one
 * has loaded. `hasCases` is false only if the database has no case at all.
 */
export function useCaseList(filter) {
  const { caseRepository } = useServices();
  // A reload reads as many rows as are loaded, which keeps the scroll position.
  const loadedRef = useRef({ filter, rowCount: 0 });
  const isLoadingRef = useRef(false);
  // The result of loadNextPage, valid while `firstPage` is the current query result.
  const [appendedPages, setAppendedPages] = useState(null);

  const query = useCaseQuery(
    useCallback(async () => {
      if (loadedRef.current.filter !== filter) {
        loadedRef.current = { filter, rowCount: 0 };
      }
      const limit = Math.max(PAGE_SIZE, loadedRef.current.rowCount);
      const page = await caseRepository.listCases({ filter, cursor: null, limit });
      const hasCases = page.items.length > 0 || (await hasAnyCase(caseRepository));
      return { ...page, filter, hasCases };
    }, [caseRepository, filter]),
  );
  const data =
    appendedPages && appendedPages.firstPage === query.data ? appendedPages.data : query.data;

  async function loadNextPage() {
    if (isLoadingRef.current || !data?.nextCursor || data.filter !== filter) {
      return;
    }
    isLoadingRef.current = true;
    try {
      const page = await caseRepository.listCases({
        filter,
        cursor: data.nextCursor,
        limit: PAGE_SIZE,
      });
      const items = [...data.items, ...page.items];
      loadedRef.current = { filter, rowCount: items.length };
      setAppendedPages({
        firstPage: query.data,
        data: { ...data, items, nextCursor: page.nextCursor },
      });
    } catch (error) {
      console.warn("listCases failed", error);
      showToast("loadError.title");
    } finally {
      isLoadingRef.current = false;
    }
  }

  return { ...query, data, loadNextPage };
}
