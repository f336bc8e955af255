import { reloadAppAsync } from "expo";
import * as Updates from "expo-updates";

import { restartApp } from "../../../src/services/platform/restartApp";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-updates", () => ({ reloadAsync: jest.fn() }));

afterEach(() => {
  jest.resetAllMocks();
});

test("reloads once, through expo-updates", async () => {
  await restartApp();

  expect(Updates.reloadAsync).toHaveBeenCalledTimes(1);
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test("falls back to reloadAppAsync when expo-updates rejects", async () => {
  Updates.reloadAsync.mockRejectedValue(new Error("ERR_UPDATES_DISABLED"));

  await restartApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test("rejects when the fallback also rejects", async () => {
  Updates.reloadAsync.mockRejectedValue(new Error("ERR_UPDATES_DISABLED"));
  reloadAppAsync.mockRejectedValue(new Error("Missing activity"));

  await expect(restartApp()).rejects.toThrow("Missing activity");
});
