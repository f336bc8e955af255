import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "./useServices";

const LOADING_RESULT = { data: undefined, hasError: false };

/**
 * Runs `query(services)` when the screen gains focus, when the app returns to the foreground and
 * after each write. `query` must be memoized. `data` is undefined until the first result.
 */
export function useCaseQuery(query) {
  const services = useServices();
  const [result, setResult] = useState(LOADING_RESULT);
  const latestRequestId = useRef(0);

  const runQuery = useCallback(async () => {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    let nextResult;
    try {
      nextResult = { data: await query(services), hasError: false };
    } catch (error) {
      console.warn("Case query failed", error);
      nextResult = { data: undefined, hasError: true };
    }
    if (requestId === latestRequestId.current) {
      setResult(nextResult);
    }
  }, [query, services]);

  useFocusEffect(
    useCallback(() => {
      runQuery();
      const unsubscribe = services.caseRepository.subscribe(runQuery);
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state === "active") {
          runQuery();
        }
      });
      return () => {
        // Discards the result of a request in progress.
        latestRequestId.current += 1;
        unsubscribe();
        appStateSubscription.remove();
      };
    }, [runQuery, services]),
  );

  // Returns to the loading state, so that a second failure is visible as one.
  const retryQuery = () => {
    setResult(LOADING_RESULT);
    runQuery();
  };

  return { ...result, retryQuery };
}
