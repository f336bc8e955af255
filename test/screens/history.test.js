import { fireEvent, screen } from "@testing-library/react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { PAGE_SIZE } from "../../src/hooks/useCaseList";
import {
  createConfirmedRecord,
  createDraftRecord,
  createOverriddenRecord,
} from "../fakes/createRecord";
import { allowWarning } from "../support/environment";
import { renderTab } from "../support/flows";
import { pressButton, pressTab, replaceText, waitUntilIdle } from "../support/interactions";
import {
  getField,
  getText,
  listCaseLabels,
  listCaseRows,
  listTexts,
  queryCaseRows,
  translate,
} from "../support/queries";
import { renderApp } from "../support/renderApp";

function createValues(label, dayOfMonth, complaint) {
  return { id: label, label, complaint, createdAt: new Date(2026, 2, dayOfMonth, 9).toISOString() };
}

const RECORDS = [
  createConfirmedRecord(createValues("Bed 2", 2, "fever")),
  createDraftRecord(createValues("Bed 3", 3, "Bee sting")),
  createOverriddenRecord(createValues("أحمد", 1, "headache")),
];

function renderHistory(appOptions) {
  return renderTab("History", { records: RECORDS, ...appOptions });
}

async function searchCases(text) {
  await replaceText(translate("history.search"), text);
  await waitUntilIdle();
}

function listFilterTabs() {
  return listTexts(/^(All|Draft|Confirmed|Overridden) \d+$/);
}

describe("the list", () => {
  it("shows label, state, levels and date, newest first", async () => {
    await renderHistory();

    expect(listCaseRows()).toEqual([
      "Bed 3, Draft, Suggested 5, 3 Mar, 09:00",
      "Bed 2, Confirmed, Suggested 5, final 5, 2 Mar, 09:00",
      "أحمد, Overridden, Suggested 5, final 3, 1 Mar, 09:00",
    ]);
  });

  it("filters by state", async () => {
    await renderHistory();
    expect(listFilterTabs()).toEqual(["All 3", "Draft 1", "Confirmed 1", "Overridden 1"]);

    await pressTab("Confirmed 1");

    expect(listCaseLabels()).toEqual(["Bed 2"]);
  });

  it("shows a case that was added while another tab was open", async () => {
    await renderHistory();
    await pressTab("Home");
    await pressButton("Minor wound");
    await pressButton("Evaluate");
    await pressButton("Confirm");

    await pressTab("History");

    expect(listCaseLabels()[0]).toBe("Minor wound");
  });

  it("loads the next page at the end of the list", async () => {
    const records = Array.from({ length: PAGE_SIZE + 5 }, (_, index) =>
      createDraftRecord(createValues(`Case ${index}`, -index, "fever")),
    );
    const listLoadedIds = () => screen.getByTestId("case-list").props.data.map(({ id }) => id);
    await renderHistory({ records });
    expect(listLoadedIds()).toHaveLength(PAGE_SIZE);

    fireEvent(screen.getByTestId("case-list"), "endReached");
    await waitUntilIdle();

    expect(listLoadedIds()).toEqual(records.map(({ triageCase }) => triageCase.id));
  });

  it("offers New case when there are no cases", async () => {
    await renderHistory({ records: [] });
    expect(getText("No cases yet")).toBeOnTheScreen();

    await pressButton("New case");

    expect(getField("Label")).toHaveDisplayValue("");
  });

  it("shows a load error, and the cases after Retry", async () => {
    allowWarning("Case query failed");
    const app = await renderApp({ records: RECORDS });
    app.sqlite.failStatementsMatching(/SELECT/);
    await pressTab("History");
    expect(getText("Could not load your cases")).toBeOnTheScreen();

    app.sqlite.clearFailures();
    await pressButton("Retry");

    expect(listCaseLabels()).toHaveLength(3);
    expect(listFilterTabs()).toEqual(["All 3", "Draft 1", "Confirmed 1", "Overridden 1"]);
  });
});

describe("search", () => {
  it.each([
    ["a label in another letter case", "en", "BED 2", "Bed 2"],
    ["a typed complaint", "en", "sting", "Bed 3"],
    ["a listed complaint by its Arabic name, without diacritics", "ar", "حمى", "Bed 2"],
    ["a label with another alef form", "ar", "احمد", "أحمد"],
  ])("matches %s", async (description, language, text, expectedLabel) => {
    await renderHistory({ language });

    await searchCases(text);

    expect(listCaseLabels()).toEqual([expectedLabel]);
  });

  it("narrows the counts of the filters", async () => {
    await renderHistory();

    await searchCases("bed");

    expect(listFilterTabs()).toEqual(["All 2", "Draft 1", "Confirmed 1", "Overridden 0"]);
  });

  it("says that nothing matches, and Show all cases clears the search and the filter", async () => {
    await renderHistory();
    await pressTab("Draft 1");
    await searchCases("fever");
    expect(getText("Nothing matches")).toBeOnTheScreen();

    await pressButton("Show all cases");

    expect(listCaseLabels()).toHaveLength(3);
    expect(getField("Search label or complaint")).toHaveDisplayValue("");
  });
});

describe("deleting", () => {
  function getFirstSwipeable() {
    return screen.UNSAFE_getAllByType(ReanimatedSwipeable)[0];
  }

  async function requestDeleteByAccessibilityAction() {
    fireEvent(queryCaseRows()[0], "accessibilityAction", { nativeEvent: { actionName: "delete" } });
    await waitUntilIdle();
  }

  it("works through a swipe", async () => {
    await renderHistory();

    // The gesture itself runs on the native side.
    fireEvent(getFirstSwipeable(), "swipeableWillOpen");
    await waitUntilIdle();
    await pressButton("Delete case");

    expect(listCaseLabels()).toEqual(["Bed 2", "أحمد"]);
  });

  it("works through the row's accessibility action", async () => {
    await renderHistory();
    expect(queryCaseRows()[0]).toHaveProp("accessibilityActions", [
      { name: "delete", label: "Delete" },
    ]);

    await requestDeleteByAccessibilityAction();
    await pressButton("Delete case");

    expect(listFilterTabs()).toEqual(["All 2", "Draft 0", "Confirmed 1", "Overridden 1"]);
  });

  it("keeps the case after Cancel", async () => {
    await renderHistory();
    await requestDeleteByAccessibilityAction();

    await pressButton("Cancel");

    expect(listCaseLabels()).toHaveLength(3);
  });

  it.each([
    ["en", "renderRightActions"],
    ["ar", "renderLeftActions"],
  ])("has the action at the end of the row in %s", async (language, expectedPropName) => {
    await renderHistory({ language });

    const propNames = Object.keys(getFirstSwipeable().props);
    expect(propNames.filter((name) => name.startsWith("render"))).toEqual([expectedPropName]);
  });
});
