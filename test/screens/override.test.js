import { act } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { getAnnouncements } from "../support/environment";
import { fillOverride, pressLevel, renderPresetResult, saveOverride } from "../support/flows";
import { pressBack, pressButton, replaceText, waitUntilIdle } from "../support/interactions";
import {
  getByRole,
  getField,
  getScreenTitle,
  getText,
  queryByRole,
  queryText,
  translate,
} from "../support/queries";

const REASON = "Looks unwell on reassessment";

// The minor wound preset has suggested level 4.
function renderLevel4Result(appOptions) {
  return renderPresetResult("minorWound", appOptions);
}

describe("Save", () => {
  it("shows and announces both errors of an empty sheet", async () => {
    await renderLevel4Result();
    await pressButton("Override");

    await pressButton("Save");

    expect(getText("Choose the final level")).toBeOnTheScreen();
    expect(getAnnouncements().slice(1)).toEqual([
      "Choose the final level",
      "Write at least 10 characters",
    ]);
  });

  it.each([
    ["the suggested level", 4, REASON, "That is the suggested level. Use Confirm instead."],
    ["9 characters after trimming", 3, "  123456789  ", "Write at least 10 characters"],
    ["501 characters", 3, "x".repeat(501), "Use at most 500 characters"],
  ])("writes nothing with %s", async (description, finalLevel, reason, expectedError) => {
    const app = await renderLevel4Result();

    await saveOverride(finalLevel, reason);

    expect(getText(expectedError)).toBeOnTheScreen();
    expect(await app.readRecords()).toMatchObject([{ decision: null }]);
  });

  it("stores the level and the trimmed reason, in Arabic too", async () => {
    const app = await renderLevel4Result({ language: "ar" });

    await saveOverride(2, " تدهورت الحالة أثناء الانتظار ");

    expect(getScreenTitle()).toBe(translate("caseDetail.title"));
    expect(await app.readRecords()).toMatchObject([
      { decision: { finalLevel: 2, overrideReason: "تدهورت الحالة أثناء الانتظار" } },
    ]);
  });

  it("opens Case detail, from which Back skips Result and the form", async () => {
    await renderLevel4Result();

    await saveOverride(3, REASON);
    expect(getScreenTitle()).toBe("Case detail");

    await pressBack();
    expect(getScreenTitle()).toBe("Farz");
  });
});

describe("the sheet", () => {
  it("warns only while a less urgent level is selected", async () => {
    await renderLevel4Result();
    await pressButton("Override");

    await pressLevel(5);
    expect(getText("Override to lower acuity")).toBeOnTheScreen();

    await pressLevel(3);
    expect(queryText("Override to lower acuity")).toBeNull();
  });

  it("hides Result from the screen reader", async () => {
    await renderLevel4Result();

    await pressButton("Override");

    expect(queryByRole("button", "Confirm")).toBeNull();
  });

  it("keeps its input after Cancel", async () => {
    await renderLevel4Result();
    await fillOverride(3, REASON);

    await pressButton("Cancel");
    await pressButton("Override");

    expect(getField("Reason")).toHaveDisplayValue(REASON);
  });

  it("counts the reason in code points", async () => {
    await renderLevel4Result();
    await pressButton("Override");

    await replaceText("Reason", " 🩺🩺🩺 ");

    expect(getText("3 / 500")).toBeOnTheScreen();
  });
});

if (Platform.OS === "android") {
  describe("Android's back button", () => {
    async function pressHardwareBack() {
      act(() => DeviceEventEmitter.emit("hardwareBackPress"));
      await waitUntilIdle();
    }

    it("closes the sheet and stays on Result", async () => {
      await renderLevel4Result();
      await pressButton("Override");

      await pressHardwareBack();

      expect(queryText("Override the level")).toBeNull();
      expect(getScreenTitle()).toBe("Result");
    });

    it("keeps the input for the next opening", async () => {
      await renderLevel4Result();
      await fillOverride(3, REASON);

      await pressHardwareBack();
      await pressButton("Override");

      expect(getField("Reason")).toHaveDisplayValue(REASON);
      expect(getByRole("radio", "Level 3, Urgent")).toBeChecked();
    });

    it("asks before leaving Result with an unsaved reason", async () => {
      await renderLevel4Result();
      await fillOverride(3, REASON);

      await pressHardwareBack();
      await pressHardwareBack();

      expect(getText("Discard your reason?")).toBeOnTheScreen();
    });
  });
}
