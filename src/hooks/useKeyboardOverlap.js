import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Returns how far the keyboard extends above the bottom safe-area inset, in points. */
export function useKeyboardOverlap() {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(0, keyboardHeight - useSafeAreaInsets().bottom);
}
