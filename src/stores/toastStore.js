import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

let toastCount = 0;

/** Shows the translation of `messageKey`. The new id restarts the timer of a repeated message. */
export function showToast(messageKey) {
  toastCount += 1;
  useToastStore.setState({ toast: { id: toastCount, messageKey } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
