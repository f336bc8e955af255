import { formatDate, formatDateTime, formatShortDateTime } from "../../src/i18n/formatDate";
import { i18n } from "../../src/i18n/i18n";

const translateEnglish = i18n.getFixedT("en");
const ISO_TIME = new Date(2026, 2, 9, 7, 5).toISOString();

it("formats a date in the device's time zone", () => {
  expect(formatDate(translateEnglish, ISO_TIME)).toBe("9 Mar 2026");
});

it("pads the time to two digits", () => {
  expect(formatDateTime(translateEnglish, ISO_TIME)).toBe("9 Mar 2026, 07:05");
});

it("uses an Arabic month name with Western digits", () => {
  expect(formatDateTime(i18n.getFixedT("ar"), ISO_TIME)).toMatch(/^9 مارس 2026\D+07:05$/);
});

it.each([
  ["the same day", new Date(2026, 2, 9, 23, 59), "Today, 07:05"],
  ["the next day", new Date(2026, 2, 10, 0, 0), "9 Mar, 07:05"],
  ["an earlier day", new Date(2026, 2, 8), "9 Mar, 07:05"],
  ["the same day of the next year", new Date(2027, 2, 9), "9 Mar 2026, 07:05"],
])("shortens the date when the current time is %s", (description, currentTime, expectedText) => {
  expect(formatShortDateTime(translateEnglish, ISO_TIME, currentTime)).toBe(expectedText);
});
