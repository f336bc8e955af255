import { useCallback, useEffect, useState } from "react";

import { startApp } from "../services/startApp";
import { useServices } from "./useServices";

/** Both `initialTabName` and `error` are null until the first attempt ends. */
export function useStartup() {
  const services = useServices();
  const [result, setResult] = useState({ initialTabName: null, error: null });

  const runStartup = useCallback(
    () =>
      startApp(services).then(
        (initialTabName) => {
          setResult({ initialTabName, error: null });
          return true;
        },
        (error) => {
          console.warn("Start-up failed", error);
          setResult({ initialTabName: null, error });
          return false;
        },
      ),
    [services],
  );

  useEffect(() => {
    runStartup();
  }, [runStartup]);

  return { ...result, runStartup };
}
