import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Returns a ref whose element takes the screen-reader focus when `isActive` becomes true. */
export function useAccessibilityFocus(isActive) {
  const elementRef = useRef(null);
  useEffect(() => {
    if (isActive && elementRef.current) {
      AccessibilityInfo.sendAccessibilityEvent(elementRef.current, "focus");
    }
  }, [isActive]);
  return elementRef;
}
