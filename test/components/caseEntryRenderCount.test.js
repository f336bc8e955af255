import { useFormField } from "../../src/hooks/useCaseForm";
import { renderPresetForm } from "../support/flows";
import { typeText } from "../support/interactions";

// Each field component calls useFormField once per render.
jest.mock("../../src/hooks/useCaseForm", () => {
  const actual = jest.requireActual("../../src/hooks/useCaseForm");
  return { ...actual, useFormField: jest.fn(actual.useFormField) };
});

it.each([
  ["Heart rate", "heartRate", "{Backspace}{Backspace}125"],
  ["Label", "label", " in bed 4"],
  ["Chief complaint", "complaint", " on the hand"],
])("typing in %s re-renders no other field", async (label, fieldName, text) => {
  await renderPresetForm("minorWound");
  useFormField.mockClear();

  await typeText(label, text);

  expect([...new Set(useFormField.mock.calls.flat())]).toEqual([fieldName]);
});
