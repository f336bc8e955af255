export const SEARCH_DEBOUNCE_MS = 150;
// Longer than the interval of a double tap, and about as long as a screen transition.
export const TAP_GUARD_MS = 450;
// The native view does not exist yet when its first effect runs.
export const ACCESSIBILITY_FOCUS_DELAY_MS = 300;
