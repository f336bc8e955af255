import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Animated, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { createConfirmedRecord } from "../fakes/createRecord";
import { PHONE, setWindowSize, TABLET_LANDSCAPE, TABLET_PORTRAIT } from "../support/environment";
import {
  fillOverride,
  openFirstCase,
  renderBlankForm,
  renderCaseDetail,
  renderPresetResult,
  renderTab,
} from "../support/flows";
import {
  pressBack,
  pressButton,
  pressRadio,
  pressTab,
  replaceText,
  waitUntilIdle,
} from "../support/interactions";
import {
  getByRole,
  getField,
  getScreenTitle,
  getText,
  queryCaseRows,
  translate,
} from "../support/queries";
import { renderApp } from "../support/renderApp";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(() => false),
}));

const PHONE_LANDSCAPE = { width: PHONE.height, height: PHONE.width };

async function resizeWindow(size) {
  act(() => setWindowSize(size));
  await waitUntilIdle();
}

describe("the tab bar", () => {
  it.each([
    ["a row on a phone", PHONE, "row"],
    ["a rail on a tablet", TABLET_PORTRAIT, "column"],
  ])("is %s", async (description, windowSize, expectedDirection) => {
    await renderApp({ windowSize });

    const { style } = screen.UNSAFE_getByProps({ role: "tablist" }).props;
    expect(StyleSheet.flatten(style).flexDirection ?? "column").toBe(expectedDirection);
  });
});

describe("History on a tablet", () => {
  it.each(["en", "ar"])("shows Case detail beside the list in %s", async (language) => {
    const records = [createConfirmedRecord()];
    await renderTab("History", { records, language, windowSize: TABLET_PORTRAIT });
    expect(getText(translate("history.noSelection.title"))).toBeOnTheScreen();

    await openFirstCase();

    expect(queryCaseRows()[0]).toBeSelected();
    expect(getByRole("heading", translate("caseDetail.enteredValues"))).toBeOnTheScreen();
  });

  it("opens Case detail as a screen on a phone in landscape", async () => {
    const records = [createConfirmedRecord()];
    await renderTab("History", { records, windowSize: { width: 844, height: 390 } });

    await openFirstCase();

    expect(getScreenTitle()).toBe("Case detail");
  });

  it("clears the pane when its case is deleted", async () => {
    const records = [createConfirmedRecord({ id: "a" }), createConfirmedRecord({ id: "b" })];
    await renderTab("History", { records, windowSize: TABLET_LANDSCAPE });
    await openFirstCase();

    await pressButton("Delete");
    await pressButton("Delete case");

    expect(getText("Choose a case")).toBeOnTheScreen();
    expect(queryCaseRows()).toHaveLength(1);
  });

  it("opens Case detail as a screen at 200% text size", async () => {
    const windowSize = { ...TABLET_PORTRAIT, fontScale: 2 };

    await renderCaseDetail(createConfirmedRecord(), { windowSize });

    expect(getScreenTitle()).toBe("Case detail");
  });
});

describe("rotating between one and two columns", () => {
  it("keeps the form, invalid input included", async () => {
    await renderBlankForm();
    await replaceText("SpO₂", "130");
    await pressRadio("2 or more");

    await resizeWindow(PHONE_LANDSCAPE);

    expect(getField("SpO₂")).toHaveDisplayValue("130");
    expect(getByRole("radio", "2 or more")).toBeChecked();
  });

  it("keeps the Override sheet and its reason", async () => {
    await renderPresetResult("minorWound");
    await fillOverride(3, "Looks unwell");

    await resizeWindow(PHONE_LANDSCAPE);

    expect(getField("Reason")).toHaveDisplayValue("Looks unwell");
  });
});

it("moves the screen reader's focus to the title of a new screen", async () => {
  await renderBlankForm();

  const [element, eventType] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall;
  expect([element.props.children, eventType]).toEqual(["New case", "focus"]);
});

describe("a screen transition", () => {
  afterEach(() => useReducedMotion.mockReturnValue(false));

  async function listTransitionAnimations() {
    await renderApp();
    const springSpy = jest.spyOn(Animated, "spring").mockClear();
    const timingSpy = jest.spyOn(Animated, "timing").mockClear();
    await pressButton("Practice");
    await pressBack();
    await pressTab("Settings");
    await pressButton(/Delete all cases/);
    const timedCalls = timingSpy.mock.calls.filter(([, { duration }]) => duration > 0);
    return [...springSpy.mock.calls, ...timedCalls];
  }

  it("is animated by default", async () => {
    expect(await listTransitionAnimations()).not.toHaveLength(0);
  });

  it("is not animated with reduced motion", async () => {
    useReducedMotion.mockReturnValue(true);

    expect(await listTransitionAnimations()).toHaveLength(0);
  });
});
