import { formatBidiText, isolateUserText } from "../../src/i18n/formatBidiText";

it("leaves text unchanged in a left-to-right layout", () => {
  expect(formatBidiText("النتيجة ≥7", false)).toBe("النتيجة ≥7");
});

it.each(["≥7", "NEWS2 ≥7", "36.1–38.0", "39.4 °C", "°C", "87%", "88 mmHg", "SpO₂", "09:05", "+3"])(
  "isolates %s as one run inside Arabic text",
  (run) => {
    expect(formatBidiText(`قبل ${run} بعد`, true)).toBe(`\u200fقبل \u2066${run}\u2069 بعد`);
  },
);

it("keeps Arabic text right-to-left when it starts with a Latin term", () => {
  expect(formatBidiText("NEWS2 مرتفع", true)).toBe("\u200f\u2066NEWS2\u2069 مرتفع");
});

it("isolates text without an Arabic letter as a whole", () => {
  expect(formatBidiText("3 / 500", true)).toBe("\u20663 / 500\u2069");
});

it("isolates users' text in its own direction", () => {
  expect(isolateUserText("ألم 3")).toBe("\u2068ألم 3\u2069");
});
