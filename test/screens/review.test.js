import Papa from "papaparse";

import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
} from "../fakes/createRecord";
import { allowWarning } from "../support/environment";
import { openFirstCase, renderTab } from "../support/flows";
import { pressBack, pressButton } from "../support/interactions";
import {
  getButton,
  getText,
  listCaseLabels,
  listTexts,
  queryText,
  translate,
} from "../support/queries";

function createConfirmedRecords(count, resources) {
  return Array.from({ length: count }, (_, index) =>
    createConfirmedRecord({ id: `${resources}-${index}`, label: "Agreed", resources }),
  );
}

// Suggested to final level: 4→4 and 5→5 four times each, 4→5 and 5→4 once each. Kappa is 0.6.
const RECORDS = [
  ...createConfirmedRecords(4, "0"),
  ...createConfirmedRecords(4, "1"),
  createOverriddenRecord(
    { id: "raised", label: "Raised", resources: "0" },
    { finalLevel: 4, overrideReason: "Needs an X-ray after all" },
  ),
  createOverriddenRecord(
    { id: "lowered", label: "=Lowered", resources: "1" },
    { finalLevel: 5, overrideReason: "لا يحتاج إلى أشعة" },
  ),
  createDraftRecord({ id: "draft", label: "Undecided", resources: "0" }),
];

async function renderSummary(appOptions) {
  const app = await renderTab("History", { records: RECORDS, ...appOptions });
  await pressButton(translate("review.title"));
  return app;
}

describe("the figures", () => {
  it("count decided cases only", async () => {
    await renderSummary();

    expect(listTexts().slice(1, 9)).toEqual([
      ...["80%", "of 10 decided cases were confirmed"],
      ...["Confirmed", "8"],
      ...["Overridden to higher acuity", "1"],
      ...["Overridden to lower acuity", "1"],
    ]);
  });

  it("say that there are no decisions when every case is a draft", async () => {
    await renderSummary({ records: [createDraftRecord()] });

    expect(getText("No decisions yet")).toBeOnTheScreen();
  });

  it("show a load error and recover after Retry", async () => {
    allowWarning("Case query failed");
    const app = await renderTab("History", { records: [createConfirmedRecord()] });
    app.sqlite.failStatementsMatching(/SELECT/);
    await pressButton("Review summary");

    app.sqlite.clearFailures();
    await pressButton("Retry");

    expect(getText("100%")).toBeOnTheScreen();
  });
});

describe("opening cases", () => {
  it("lists the overrides of a row with their reasons", async () => {
    await renderSummary();

    await pressButton("Overridden to higher acuity");

    expect(listCaseLabels()).toEqual(["Raised"]);
    expect(getText("Needs an X-ray after all")).toBeOnTheScreen();
  });

  it("lists the cases of a cell, and disables an empty cell", async () => {
    await renderSummary();
    expect(getButton("Suggested 1, final 1, 0 cases")).toBeDisabled();

    await pressButton("Suggested 4, final 5, 1 case");

    expect(listCaseLabels()).toEqual(["=Lowered"]);
  });

  it("lists the decided cases of a suggested level", async () => {
    await renderSummary();

    await pressButton("Suggested 5, 5 cases");

    expect(listCaseLabels().sort()).toEqual(["Agreed", "Agreed", "Agreed", "Agreed", "Raised"]);
  });

  it("updates the list and the figures after a case is deleted", async () => {
    await renderSummary();
    await pressButton("Overridden to higher acuity");
    await openFirstCase();

    await pressButton("Delete");
    await pressButton("Delete case");
    expect(getText("No cases here")).toBeOnTheScreen();

    await pressBack();
    expect(getText("of 9 decided cases were confirmed")).toBeOnTheScreen();
  });
});

describe("kappa", () => {
  it.each(["en", "ar"])("shows its value, name and caveat in %s", async (language) => {
    await renderSummary({ language });

    expect(getText("0.60")).toBeOnTheScreen();
    expect(getText(translate("review.kappa.title"))).toBeOnTheScreen();
    expect(getText(translate("review.kappa.caveat"))).toBeOnTheScreen();
  });

  it.each([
    ["9 decisions", RECORDS.slice(1), "Not available until there are 10 decisions."],
    ["a single level", createConfirmedRecords(10, "0"), /^Undefined, because/],
  ])("is unavailable with %s", async (description, records, expectedReason) => {
    await renderSummary({ records });

    expect(getText(expectedReason)).toBeOnTheScreen();
    expect(queryText(/^-?\d\.\d\d$|NaN/)).toBeNull();
  });
});

it("shares a CSV file with one row per case", async () => {
  const app = await renderSummary();

  await pressButton("Export as CSV");

  const [{ mimeType, text }] = app.fileSharing.sharedFiles;
  const rows = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  expect(mimeType).toBe("text/csv");
  expect(rows).toHaveLength(RECORDS.length);
  expect(rows).toContainEqual(
    expect.objectContaining({ label: "'=Lowered", overrideReason: "لا يحتاج إلى أشعة" }),
  );
});
