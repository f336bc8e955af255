import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

import { ACCESSIBILITY_FOCUS_DELAY_MS } from "../constants/timing";

/** Returns a ref whose element takes the screen-reader focus when `isActive` becomes true. */
export function useAccessibilityFocus(isActive) {
  const elementRef = useRef(null);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timeoutId = setTimeout(() => {
      if (elementRef.current) {
        AccessibilityInfo.sendAccessibilityEvent(elementRef.current, "focus");
      }
    }, ACCESSIBILITY_FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isActive]);

  return elementRef;
}
