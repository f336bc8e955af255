import { I18nManager } from "react-native";

import { allowWarning } from "../support/environment";
import { renderTab } from "../support/flows";
import { advanceTime, pressRadio } from "../support/interactions";
import { getByRole, getScreenTitle, getTab, getText, translate } from "../support/queries";
import { installApp, renderApp } from "../support/renderApp";

const FIRST_LAUNCH = { language: null, isDisclaimerAccepted: false };
const ARABIC_SETTINGS_TITLE = "الإعدادات";
// Longer than the app waits for a requested restart, and shorter than the toast that follows.
const RESTART_WAIT_MS = 4000;

function expectRestartFailureInArabic() {
  expect(getByRole("radio", "العربية")).toBeChecked();
  expect(getText(translate("language.restartFailed"))).toBeOnTheScreen();
  expect(getText(translate("language.directionTitle"))).toBeOnTheScreen();
}

describe("changing the language", () => {
  it("restarts once and returns to Settings, right-to-left", async () => {
    const app = await renderTab("Settings");

    await pressRadio("العربية");

    expect(app.restartApp).toHaveBeenCalledTimes(1);
    expect(I18nManager.isRTL).toBe(true);
    expect(getScreenTitle()).toBe(ARABIC_SETTINGS_TITLE);
  });

  it("opens Home in the new language at the next launch", async () => {
    const app = await renderTab("Settings");
    await pressRadio("العربية");

    await app.relaunch();

    expect(getTab("الرئيسية")).toBeSelected();
  });

  it("does not restart for the current language", async () => {
    const app = await renderTab("Settings");

    await pressRadio("English");

    expect(app.restartApp).not.toHaveBeenCalled();
  });

  it("keeps English, left-to-right, on an Arabic device", async () => {
    const app = await renderTab("Settings", { language: null, deviceLanguage: "ar" });

    await pressRadio("English");
    await app.relaunch();

    expect(getTab("Home")).toBeSelected();
    expect(I18nManager.isRTL).toBe(false);
    expect(app.restartApp).toHaveBeenCalledTimes(1);
  });

  it("returns to the disclaimer if it has not been accepted", async () => {
    await renderApp(FIRST_LAUNCH);

    await pressRadio("العربية");

    expect(I18nManager.isRTL).toBe(true);
    expect(getByRole("checkbox", translate("disclaimer.understand"))).not.toBeChecked();
  });

  it("keeps the old language and does not restart if the write fails", async () => {
    allowWarning("Action failed");
    const app = await renderTab("Settings");
    app.sqlite.failStatementsMatching(/UPDATE settings/);

    await pressRadio("العربية");

    expect(getText("Could not save – try again")).toBeOnTheScreen();
    expect(app.restartApp).not.toHaveBeenCalled();
  });
});

describe("the first launch on an Arabic device", () => {
  it.each([
    ["right-to-left", true, 0],
    ["left-to-right", false, 1],
  ])("shows Arabic when the layout starts %s", async (description, isRightToLeft, restartCount) => {
    const app = await renderApp({ ...FIRST_LAUNCH, deviceLanguage: "ar", isRightToLeft });

    expect(getByRole("radio", "العربية")).toBeChecked();
    expect(I18nManager.isRTL).toBe(true);
    expect(app.restartApp).toHaveBeenCalledTimes(restartCount);
  });

  it("still opens if the restart does nothing", async () => {
    const app = await installApp({ ...FIRST_LAUNCH, deviceLanguage: "ar", isRightToLeft: false });
    app.restartApp.mockResolvedValue();

    await app.launch();
    await advanceTime(RESTART_WAIT_MS);

    expectRestartFailureInArabic();
  });
});

describe("a failed restart shows a message and does not loop", () => {
  it("when it rejects", async () => {
    allowWarning("restartApp rejected");
    const app = await renderTab("Settings");
    app.restartApp.mockRejectedValue(new Error("Reloading is not supported."));

    await pressRadio("العربية");

    expectRestartFailureInArabic();
    expect(app.restartApp).toHaveBeenCalledTimes(1);
  });

  it("when it does nothing", async () => {
    const app = await renderTab("Settings");
    app.restartApp.mockResolvedValue();

    await pressRadio("العربية");
    await advanceTime(RESTART_WAIT_MS);

    expectRestartFailureInArabic();
    expect(app.restartApp).toHaveBeenCalledTimes(1);
  });

  it("when it does not change the direction", async () => {
    const app = await renderTab("Settings", { isDirectionLocked: true });

    await pressRadio("العربية");

    expectRestartFailureInArabic();
    expect(app.restartApp).toHaveBeenCalledTimes(1);
  });
});

it("opens without a restart if the direction is wrong and nothing can be stored", async () => {
  allowWarning("Storing pendingRestartRoute failed");
  const app = await installApp({ language: "ar", isRightToLeft: false });
  app.sqlite.failStatementsMatching(/UPDATE settings/);

  await app.launch();

  expect(app.restartApp).not.toHaveBeenCalled();
  expect(getTab("الرئيسية")).toBeSelected();
});
