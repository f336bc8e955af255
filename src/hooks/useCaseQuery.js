import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "./useServices";

/**
 * Runs `query(services)` when the screen gains focus, when the app returns to the foreground and
 * after each write. `query` must be memoized. `data` is undefined until the first result.
 */
export function useCaseQuery(query) {
  const services = useServices();
  const [result, setResult] = useState({ data: undefined, hasError: false });
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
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
      reload();
      const unsubscribe = services.caseRepository.subscribe(reload);
      const appStateSubscription = AppState.addEventListener("change", (state) => {
        if (state === "active") {
          reload();
        }
      });
      return () => {
        // Discards the result of a request in progress.
        latestRequestId.current += 1;
        unsubscribe();
        appStateSubscription.remove();
      };
    }, [reload, services]),
  );

  return { ...result, reload };
}
