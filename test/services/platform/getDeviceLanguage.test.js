import { getLocales } from "expo-localization";

import { getDeviceLanguage } from "../../../src/services/platform/getDeviceLanguage";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));

test.each([
  { languageCodes: ["ar", "en"], expected: "ar" },
  { languageCodes: ["en", "ar"], expected: "en" },
  { languageCodes: ["fr", "ar", "en"], expected: "ar" },
  { languageCodes: [null, "ar"], expected: "ar" },
  { languageCodes: ["fa", "fr"], expected: "en" },
])("returns $expected for the preferences $languageCodes", ({ languageCodes, expected }) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(getDeviceLanguage()).toBe(expected);
});
