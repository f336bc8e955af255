import {
  fillForm,
  HIGH_NEWS2_VALUES,
  renderBlankForm,
  renderPresetResult,
  saveOverride,
} from "../support/flows";
import { pressBack, pressButton, pressRadio, pressTab, user } from "../support/interactions";
import { getFocusedFieldLabel } from "../support/nativeCalls";
import { getByRole, getField, listCaseRows } from "../support/queries";
import { renderApp } from "../support/renderApp";

test("a confirmed and an overridden case are still stored after a restart", async () => {
  const app = await renderPresetResult("minorWound");
  await pressButton("Confirm");
  await pressButton("Chest pain");
  await pressButton("Evaluate");
  await saveOverride(3, "Pain resolved on arrival");
  await pressBack();

  await app.relaunch();
  await pressTab("History");

  expect(listCaseRows()).toEqual([
    expect.stringContaining("Chest pain, Overridden, Suggested 2, final 3"),
    expect.stringContaining("Minor wound, Confirmed, Suggested 4, final 4"),
  ]);
});

test("acceptance case 2 with a blank temperature is still level 2", async () => {
  await renderBlankForm();

  await fillForm({ ...HIGH_NEWS2_VALUES, tempC: null });
  await pressButton("Evaluate");

  expect(getByRole("img", "Suggested level 2, Emergent")).toBeOnTheScreen();
});

test("acceptance case 2 takes at most 30 taps and keystrokes, with no letter typed", async () => {
  const pressSpy = jest.spyOn(user, "press");
  const numbers = ["45", "26", "90", "88", "125", "38.5"];
  await renderBlankForm();

  await pressButton("Fever");
  // One tap focuses the age, and the Next key reaches each later number.
  let fieldLabel = "Age";
  for (const number of numbers) {
    await user.type(getField(fieldLabel), number, { submitEditing: true });
    fieldLabel = getFocusedFieldLabel();
  }
  await pressRadio("Alert");
  await pressRadio("1");
  await pressButton("Evaluate");

  const keystrokeCount = numbers.join("").length + numbers.length;
  expect(pressSpy.mock.calls.length + 1 + keystrokeCount).toBeLessThanOrEqual(30);
  expect(getByRole("img", "NEWS2 is 12")).toBeOnTheScreen();
});

test("a preset reaches a confirmed decision in 3 taps", async () => {
  const app = await renderApp();

  await pressButton("Chest pain");
  await pressButton("Evaluate");
  await pressButton("Confirm");

  expect(await app.readRecords()).toMatchObject([
    {
      triageCase: { sourcePresetId: "chest-pain", state: "confirmed" },
      decision: { finalLevel: 2, overrideReason: null },
    },
  ]);
});
