import { useRef, useState } from "react";

import { showToast } from "../stores/toastStore";

// Keyed by the name of a storage error.
const ERROR_KEYS = {
  CaseNotFoundError: "toast.caseNotFound",
  CaseDecidedError: "toast.caseDecided",
};

/** Returns [runAction, isRunning]. Calls during a run are ignored, and a rejection shows a toast. */
export function useAsyncAction(action, errorKey = "toast.saveFailed") {
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      console.warn(`Action failed (${errorKey})`, error);
      showToast(ERROR_KEYS[error.name] ?? errorKey);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
