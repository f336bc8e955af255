import { TextInput, View } from "react-native";

// React Native's Jest preset gives host components mock methods, which record their instance.
function getLastInstanceLabel(mockMethod) {
  const props = mockMethod.mock.contexts.at(-1)?.props;
  return props?.["aria-label"] ?? props?.accessibilityLabel;
}

/** Returns the label of the text input that the app focused last. */
export function getFocusedFieldLabel() {
  return getLastInstanceLabel(TextInput.prototype.focus);
}

/** Returns the label of the control that the app measured last in order to scroll to it. */
export function getScrollTargetLabel() {
  return getLastInstanceLabel(View.prototype.measureLayout);
}
