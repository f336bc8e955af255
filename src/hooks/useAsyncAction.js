import { useRef, useState } from "react";

import { CaseDecidedError, CaseNotFoundError } from "../services/storage/errors";
import { showToast } from "../stores/toastStore";

function getErrorKey(error, defaultKey) {
  if (error instanceof CaseNotFoundError) {
    return "toast.caseNotFound";
  }
  return error instanceof CaseDecidedError ? "toast.caseDecided" : defaultKey;
}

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
      showToast(getErrorKey(error, errorKey));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
