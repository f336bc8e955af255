import { render } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import * as SQLite from "expo-sqlite";
import { version as getUuidVersion } from "uuid";

import App from "../App";
import packageJson from "../package.json";
import { fileSharing } from "../src/services/platform/fileSharing";
import { getDeviceLanguage } from "../src/services/platform/getDeviceLanguage";
import { layoutDirection } from "../src/services/platform/layoutDirection";
import { restartApp } from "../src/services/platform/restartApp";

jest.mock("../App", () => ({ __esModule: true, default: jest.fn(() => null) }));
jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

function renderRootAndGetServices() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  const [props] = App.mock.lastCall;
  return props.services;
}

beforeAll(() => {
  // Hermes has no crypto object, so index.js is loaded without Node's.
  delete globalThis.crypto;
  require("../index");
});

afterEach(() => {
  jest.useRealTimers();
});

test("installs the crypto.getRandomValues polyfill", () => {
  expect(globalThis.crypto.getRandomValues).toBeInstanceOf(Function);
});

test("keeps the splash screen visible", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test("passes the platform services to App", () => {
  expect(renderRootAndGetServices()).toMatchObject({
    fileSharing,
    layoutDirection,
    restartApp,
    getDeviceLanguage,
  });
});

test("passes the database and repositories to App", () => {
  expect(Object.keys(renderRootAndGetServices())).toEqual(
    expect.arrayContaining(["database", "caseRepository", "settingsRepository"]),
  );
});

test("opens the database through expo-sqlite", async () => {
  SQLite.openDatabaseAsync.mockRejectedValueOnce(new Error("unable to open database file"));

  await expect(renderRootAndGetServices().database.open()).rejects.toThrow("unable to open");
});

test("getCurrentTime reads the system clock on each call", () => {
  const { getCurrentTime } = renderRootAndGetServices();
  const now = new Date("2026-03-01T09:30:00Z");

  jest.useFakeTimers({ now });

  expect(getCurrentTime()).toEqual(now);
});

test("generateId returns a version 4 UUID", () => {
  expect(getUuidVersion(renderRootAndGetServices().generateId())).toBe(4);
});

test("generateId returns a different id on each call", () => {
  const { generateId } = renderRootAndGetServices();

  expect(generateId()).not.toBe(generateId());
});

test("appVersion matches the version in package.json", () => {
  expect(renderRootAndGetServices().appVersion).toBe(packageJson.version);
});
