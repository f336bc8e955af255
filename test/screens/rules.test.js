import { screen } from "@testing-library/react-native";

import { AGE_LIMITS } from "../../src/engine/promptThresholds";
import { DANGER_ZONE_RULE, NEWS2_PARAMETERS } from "../../src/engine/thresholds";
import { renderTab } from "../support/flows";
import { press, pressButton, pressTab } from "../support/interactions";
import {
  getByRole,
  getText,
  listLabels,
  listTexts,
  queryByRole,
  translate,
} from "../support/queries";
import { renderApp } from "../support/renderApp";

describe("the reference", () => {
  const replacedProperties = [];

  function replaceThreshold(object, propertyName, value) {
    replacedProperties.push(jest.replaceProperty(object, propertyName, value));
  }

  afterEach(() => replacedProperties.splice(0).forEach((property) => property.restore()));

  it("shows the published NEWS2 ranges with their points", async () => {
    await renderTab("Rules");

    expect(listLabels("img", /^[≤≥]?\d\d\.\d/)).toEqual([
      "≤35.0, 3 points",
      "35.1–36.0, 1 point",
      "36.1–38.0, 0 points",
      "38.1–39.0, 1 point",
      "≥39.1, 2 points",
    ]);
  });

  it("reads its values from the engine's data", async () => {
    replaceThreshold(NEWS2_PARAMETERS.rr.ranges[0], "max", 6);
    replaceThreshold(DANGER_ZONE_RULE.conditions.dangerHeartRate, "limit", 123);
    replaceThreshold(AGE_LIMITS[0], "heartRate", 177);

    await renderTab("Rules");
    expect(getByRole("img", "7–11, 1 point")).toBeOnTheScreen();

    await pressTab("ESI");
    expect(getText("Heart rate above 123")).toBeOnTheScreen();

    await pressTab("Safety");
    expect(getByRole("img", /^Age 0: Heart rate above 177/)).toBeOnTheScreen();
  });

  it("lists the differences from published ESI", async () => {
    await renderTab("Rules");

    await pressTab("ESI");

    expect(listTexts(/ESI v5/)).toHaveLength(5);
  });

  it("credits both organisations", async () => {
    await renderTab("Rules");

    expect(getText(/Royal College of Physicians.*Emergency Nurses Association/)).toBeOnTheScreen();
  });

  it("adds in every Arabic section that the English original is the reference", async () => {
    await renderTab("Rules", { language: "ar" });

    for (const section of ["news2", "esi", "safety", "presets"]) {
      await pressTab(translate(`rules.${section}.tab`));
      expect(getText(/النص الإنجليزي الأصلي هو المرجع/)).toBeOnTheScreen();
    }
  });
});

describe("Compare presets", () => {
  async function renderComparison(presetNames, appOptions) {
    const app = await renderApp(appOptions);
    await pressButton(translate("home.compare"));
    for (const presetName of presetNames) {
      await press(getByRole("checkbox", translate(`preset.${presetName}`)));
    }
    return app;
  }

  it("opens from Home with each preset's level, NEWS2 and deciding rule", async () => {
    await renderComparison([]);

    expect(listTexts(/^\d$/)).toEqual(["2", "2", "3", "4", "2"]);
    expect(listTexts(/^NEWS2: /)).toEqual([
      "NEWS2: 1 Decided by: High risk, consciousness or pain",
      "NEWS2: 7 Decided by: Danger zone",
      "NEWS2: Not applicable Decided by: Resource count",
      "NEWS2: 0 Decided by: Resource count",
      "NEWS2: 6 Decided by: High risk, consciousness or pain",
    ]);
  });

  it("asks for one more preset after the first", async () => {
    await renderComparison(["chestPain"]);

    expect(getText("Choose one more")).toBeOnTheScreen();
    expect(queryByRole("heading", "Values")).toBeNull();
  });

  it("marks the values and steps that differ", async () => {
    await renderComparison(["chestPain", "minorWound"]);

    expect(listLabels("img", /^(SpO₂|Supplemental oxygen|Resource count),/)).toEqual([
      "SpO₂, different, Chest pain: 96%, Minor wound: 99%",
      "Supplemental oxygen, the same, Chest pain: No, Minor wound: No",
      expect.stringContaining("different, Chest pain: Not used, Minor wound: One resource"),
    ]);
  });

  it("replaces the oldest choice with a third one", async () => {
    await renderComparison(["chestPain", "minorWound", "pedsFever"]);

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
    expect(getByRole("checkbox", "Chest pain")).not.toBeChecked();
  });

  it("compares in Arabic and stores nothing", async () => {
    const app = await renderComparison(["lowSpo2", "pedsFever"], { language: "ar" });

    expect(getByRole("heading", translate("compare.rulePaths"))).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual([]);
  });
});
