import { format } from "node:util";
import { cleanup } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions } from "react-native";

import { i18n } from "../../src/i18n/i18n";

export const PHONE = { width: 390, height: 844 };
export const TABLET_PORTRAIT = { width: 820, height: 1180 };
export const TABLET_LANDSCAPE = { width: 1180, height: 820 };

// The test renderer has no native view handles, so the bottom sheet cannot find its scroll view's.
const RENDERER_WARNING = "Couldn't find the scrollable node handle id!";

let problems = [];
let allowedWarnings = [];

/** Allows the console.warn that starts with `prefix`, for a failure that the test injects. */
export function allowWarning(prefix) {
  allowedWarnings.push(prefix);
}

export function setWindowSize(size) {
  const metrics = { scale: 2, fontScale: 1, ...size };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Returns every message sent to the screen reader during the test. */
export function getAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

function recordProblem(...details) {
  problems.push(format(...details));
}

function recordWarning(message, ...details) {
  if (!allowedWarnings.some((prefix) => String(message).startsWith(prefix))) {
    recordProblem(message, ...details);
  }
}

// i18next reports missing keys only with saveMissing.
i18n.options.saveMissing = true;
i18n.options.missingKeyHandler = (languages, namespace, key) =>
  recordProblem("Missing translation:", languages, key);
i18n.options.missingInterpolationHandler = (text, [placeholder]) =>
  recordProblem("Missing value for", placeholder, "in", text);

beforeEach(() => {
  problems = [];
  allowedWarnings = [RENDERER_WARNING];
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(console, "warn").mockImplementation(recordWarning);
  jest.spyOn(console, "error").mockImplementation(recordProblem);
});

// A console message or a missing translation fails the test that caused it.
afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  if (problems.length > 0) {
    throw new Error([...new Set(problems)].join("\n"));
  }
});
