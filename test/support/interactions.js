import { act, userEvent } from "@testing-library/react-native";

import { TAP_GUARD_MS } from "../../src/constants/timing";
import { getButton, getByRole, getField, getTab, translate } from "./queries";

export const user = userEvent.setup();

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Completes pending storage calls, then runs transitions, debounces and tap guards to their end. */
export async function waitUntilIdle() {
  await advanceTime(0);
  await advanceTime(TAP_GUARD_MS);
}

export async function press(element) {
  await user.press(element);
  await waitUntilIdle();
}

export function pressButton(name) {
  return press(getButton(name));
}

export function pressTab(name) {
  return press(getTab(name));
}

export function pressRadio(name) {
  return press(getByRole("radio", name));
}

export function pressBack() {
  return pressButton(translate("common.back"));
}

/** Taps `element` twice, with no wait for the tap guard between the taps. */
export async function doubleTap(element) {
  await user.press(element);
  await user.press(element);
  await waitUntilIdle();
}

/** Appends `text` key by key and keeps the focus in the field. */
export function typeText(label, text) {
  return user.type(getField(label), text, { skipBlur: true });
}

/** Replaces the field's text in one edit, then leaves the field. */
export function replaceText(label, text) {
  return user.paste(getField(label), text);
}
