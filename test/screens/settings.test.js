import { ENGINE_VERSION } from "../../src/engine/thresholds";
import { createConfirmedRecord } from "../fakes/createRecord";
import { allowWarning } from "../support/environment";
import { renderTab, typeDeleteAllKeyword } from "../support/flows";
import { pressButton, replaceText, waitUntilIdle } from "../support/interactions";
import { getButton, getText, queryByRole, queryTab, translate } from "../support/queries";

const RECORD = createConfirmedRecord();

function renderSettings(appOptions) {
  return renderTab("Settings", { records: [RECORD], ...appOptions });
}

describe("information", () => {
  it("shows the read-only temperature unit and the versions", async () => {
    await renderSettings();

    expect(getText("Always in degrees Celsius")).toBeOnTheScreen();
    expect(queryByRole("button", "Temperature")).toBeNull();
    expect(getText(`Farz 1.2.3 · Rules version ${ENGINE_VERSION}`)).toBeOnTheScreen();
  });

  it("opens the disclaimer again without asking for acceptance", async () => {
    await renderSettings();

    await pressButton("Disclaimer");

    expect(getText("Not a medical device")).toBeOnTheScreen();
    expect(queryByRole("checkbox")).toBeNull();
  });
});

describe("Delete all", () => {
  it("stays disabled for any other text in English", async () => {
    await renderSettings();
    await pressButton("Delete all cases");

    for (const text of ["", "delete", "DELETE ALL", "حذف"]) {
      await replaceText("Type DELETE to confirm", text);
      expect(getButton("Delete all")).toBeDisabled();
    }
  });

  it.each([
    ["en", " DELETE "],
    ["ar", "DELETE"],
    ["ar", " حذف "],
  ])("in %s accepts '%s'", async (language, keyword) => {
    const app = await renderSettings({ language });

    await typeDeleteAllKeyword(keyword);
    await pressButton(translate("settings.deleteAllConfirm"));

    expect(await app.readRecords()).toEqual([]);
  });

  it("keeps the language and the accepted disclaimer", async () => {
    const app = await renderSettings({ language: "ar" });
    await typeDeleteAllKeyword("DELETE");
    await pressButton(translate("settings.deleteAllConfirm"));

    await app.relaunch();

    expect(queryTab("الإعدادات")).toBeOnTheScreen();
  });

  it("removes exported files from the cache", async () => {
    const app = await renderSettings();
    await pressButton("Export history");
    expect(app.fileSharing.cachedFiles.size).toBe(1);

    await typeDeleteAllKeyword("DELETE");
    await pressButton("Delete all");

    expect(app.fileSharing.cachedFiles.size).toBe(0);
  });
});

describe("Export history", () => {
  it("shares a JSON file with the notice and every case", async () => {
    const app = await renderSettings();

    await pressButton("Export history");

    const [{ mimeType, text }] = app.fileSharing.sharedFiles;
    expect(mimeType).toBe("application/json");
    expect(JSON.parse(text)).toMatchObject({
      notice: expect.stringContaining("Synthetic"),
      cases: [{ ...RECORD.triageCase, evaluation: RECORD.evaluation, decision: RECORD.decision }],
    });
  });

  it("shows progress only while the export runs", async () => {
    const app = await renderSettings();
    let finishCleanup;
    app.fileSharing.deleteExportFiles.mockReturnValueOnce(
      new Promise((resolve) => {
        finishCleanup = resolve;
      }),
    );

    await pressButton("Export history");
    expect(queryByRole("progressbar", "Exporting 0 of 1")).toBeOnTheScreen();

    finishCleanup();
    await waitUntilIdle();
    expect(queryByRole("progressbar")).toBeNull();
  });

  it("says that there are no cases", async () => {
    await renderSettings({ records: [] });

    await pressButton("Export history");

    expect(getText("There are no cases to export yet")).toBeOnTheScreen();
  });

  it("says that sharing is unavailable and writes no file", async () => {
    const app = await renderSettings();
    app.fileSharing.isAvailable.mockResolvedValue(false);

    await pressButton("Export history");

    expect(getText(/^Sharing is not available/)).toBeOnTheScreen();
    expect(app.fileSharing.cachedFiles.size).toBe(0);
  });

  it("reports a failed write, and a retry succeeds", async () => {
    allowWarning("Action failed");
    const app = await renderSettings();
    app.fileSharing.createExportFile.mockRejectedValueOnce(new Error("No space left on device"));

    await pressButton("Export history");
    expect(getText(/^Could not export/)).toBeOnTheScreen();

    await pressButton("Export history");
    expect(app.fileSharing.sharedFiles).toHaveLength(1);
  });
});

it("hides the screen behind a dialog from screen readers", async () => {
  await renderTab("Settings");

  await pressButton(/Delete all cases/);

  expect(queryTab("Settings")).toBeNull();
});
