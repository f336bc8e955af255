import { I18nManager } from "react-native";

export const layoutDirection = {
  /** Returns the direction that the app started with. */
  isRightToLeft() {
    return I18nManager.isRTL;
  },

  /** Stores the direction for the next start. */
  setRightToLeft(isRightToLeft) {
    // forceRTL(false) alone leaves a device with a right-to-left language in right-to-left.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
};
