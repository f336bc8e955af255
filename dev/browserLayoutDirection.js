const STORAGE_KEY = "farz.isRightToLeft";

// As on a phone, the direction is fixed at start-up and a change takes effect after a restart.
const isRightToLeft = localStorage.getItem(STORAGE_KEY) === "true";

export const browserLayoutDirection = {
  isRightToLeft: () => isRightToLeft,
  setRightToLeft: (value) => localStorage.setItem(STORAGE_KEY, String(value)),
};
