import * as fc from "fast-check";

import { parseNumberInput } from "../../src/engine/parseNumberInput";
import { PROPERTY_OPTIONS } from "./arbitraries";

// Each row is a field, the value below its minimum, its minimum, its maximum and the value above.
const RANGE_ROWS = [
  ["ageYears", -1, 0, 120, 121],
  ["respRate", -1, 0, 80, 81],
  ["spo2", 49, 50, 100, 101],
  ["systolicBp", 39, 40, 300, 301],
  ["heartRate", 19, 20, 250, 251],
  ["tempC", 29.9, 30, 45, 45.1],
  ["pain", -1, 0, 10, 11],
];

describe("parseNumberInput", () => {
  describe.each(RANGE_ROWS)("for %s", (fieldName, belowMin, min, max, aboveMax) => {
    it.each([min, max])("accepts %d", (value) => {
      expect(parseNumberInput(fieldName, String(value))).toEqual({ value, error: null });
    });

    it.each([belowMin, aboveMax])("rejects %d", (value) => {
      expect(parseNumberInput(fieldName, String(value))).toMatchObject({
        value: null,
        error: { code: value < 0 ? "negative" : "outOfRange" },
      });
    });
  });

  it.each(["38.5", "38,5", "٣٨٫٥", "۳۸٫۵", " 38.5 ", "\u200f38.5\u200e"])(
    "parses %j as 38.5",
    (text) => {
      expect(parseNumberInput("tempC", text)).toEqual({ value: 38.5, error: null });
    },
  );

  it("accepts a trailing separator while a decimal is being typed", () => {
    expect(parseNumberInput("tempC", "38.")).toEqual({ value: 38, error: null });
  });

  it("parses a blank vital as null", () => {
    expect(parseNumberInput("spo2", " ")).toEqual({ value: null, error: null });
  });

  it.each([
    ["heartRate", "1e2", "invalidCharacter"],
    ["heartRate", "0x20", "invalidCharacter"],
    ["respRate", "12abc", "invalidCharacter"],
    ["pain", "-5", "negative"],
    ["systolicBp", "120/80", "slash"],
    ["systolicBp", "1 20", "innerSpace"],
    ["heartRate", "72.5", "wholeNumber"],
    ["tempC", "38.55", "secondDecimal"],
    ["tempC", "38.5.1", "secondSeparator"],
    ["spo2", "130", "outOfRange"],
    ["respRate", "300", "outOfRange"],
    ["tempC", "85.9", "outOfRange"],
    ["tempC", "113.1", "outOfRange"],
  ])("rejects %s %j at once with %s", (fieldName, text, code) => {
    expect(parseNumberInput(fieldName, text)).toEqual({
      value: null,
      error: { code, isImmediate: true },
    });
  });

  it.each([
    ["spo2", "9", "outOfRange"],
    ["ageYears", "", "required"],
  ])("rejects %s %j on blur with %s", (fieldName, text, code) => {
    expect(parseNumberInput(fieldName, text)).toEqual({
      value: null,
      error: { code, isImmediate: false },
    });
  });

  it.each([
    ["86", 30],
    ["98.6", 37],
    ["101", 38.3],
    ["113", 45],
  ])("suggests that temperature %s is Fahrenheit for %d °C", (text, celsius) => {
    expect(parseNumberInput("tempC", text)).toEqual({
      value: null,
      error: { code: "fahrenheit", isImmediate: true, celsius },
    });
  });
});

describe("parseNumberInput, for any text", () => {
  const rangeRowArbitrary = fc.constantFrom(...RANGE_ROWS);
  const numericTextArbitrary = fc.oneof(
    fc.stringMatching(/^\d{1,3}$/),
    fc.stringMatching(/^[2-4]\d\.\d{0,3}$/),
    fc.string({ unit: fc.constantFrom(..."0123456789.-+/ex "), maxLength: 6 }),
  );
  const anyTextArbitrary = fc.oneof(numericTextArbitrary, fc.string({ unit: "binary" }));

  function expectProperty(textArbitrary, predicate) {
    fc.assert(fc.property(rangeRowArbitrary, textArbitrary, predicate), {
      ...PROPERTY_OPTIONS,
      numRuns: 5000,
    });
  }

  it("never throws", () => {
    expectProperty(anyTextArbitrary, ([fieldName], text) => {
      expect(() => parseNumberInput(fieldName, text)).not.toThrow();
    });
  });

  it("never rounds or clamps", () => {
    expectProperty(numericTextArbitrary, ([fieldName], text) => {
      expect([null, Number(text)]).toContain(parseNumberInput(fieldName, text).value);
    });
  });

  it("never returns a value outside the range", () => {
    expectProperty(anyTextArbitrary, ([fieldName, , min, max], text) => {
      const { value } = parseNumberInput(fieldName, text);

      expect(value === null || (value >= min && value <= max)).toBe(true);
    });
  });

  it.each([
    ["Arabic-Indic", "٠١٢٣٤٥٦٧٨٩"],
    ["Persian", "۰۱۲۳۴۵۶۷۸۹"],
    ["full-width", "０１２３４５６７８９"],
  ])("gives the same result for %s digits", (_, digits) => {
    expectProperty(numericTextArbitrary, ([fieldName], text) => {
      const convertedText = text.replace(/\d/g, (digit) => digits[digit]);

      expect(parseNumberInput(fieldName, convertedText)).toEqual(parseNumberInput(fieldName, text));
    });
  });
});
