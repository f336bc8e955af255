import { I18nManager } from "react-native";

import { layoutDirection } from "../../../src/services/platform/layoutDirection";

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([true, false])("isRightToLeft returns %s when I18nManager.isRTL does", (isRTL) => {
  jest.replaceProperty(I18nManager, "isRTL", isRTL);

  expect(layoutDirection.isRightToLeft()).toBe(isRTL);
});

test.each([true, false])("setRightToLeft passes %s to allowRTL and forceRTL", (isRightToLeft) => {
  const allowRTL = jest.spyOn(I18nManager, "allowRTL");
  const forceRTL = jest.spyOn(I18nManager, "forceRTL");

  layoutDirection.setRightToLeft(isRightToLeft);

  expect(allowRTL).toHaveBeenLastCalledWith(isRightToLeft);
  expect(forceRTL).toHaveBeenLastCalledWith(isRightToLeft);
});
