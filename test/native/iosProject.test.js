import { generateNativeProject } from "./generateNativeProject";

let project;
let infoPlist;

beforeAll(() => {
  project = generateNativeProject("ios");
  infoPlist = project.readFile("Farz/Info.plist");
});

afterAll(() => {
  project.remove();
});

describe("permissions", () => {
  test("Info.plist has no usage description or background mode", () => {
    expect(infoPlist).not.toMatch(/UsageDescription|UIBackgroundModes/);
  });

  test("the app has no entitlement", () => {
    expect(project.readFile("Farz/Farz.entitlements")).not.toContain("<key>");
  });
});

describe("backup", () => {
  test("the database directory is excluded before React Native starts", () => {
    expect(project.readFile("Farz/AppDelegate.swift")).toMatch(
      /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true.*startReactNative/s,
    );
  });

  test("the Documents directory is not exposed to Finder or the Files app", () => {
    expect(infoPlist).not.toMatch(/UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/);
  });
});

test("updates are disabled", () => {
  expect(project.readFile("Farz/Supporting/Expo.plist")).toMatch(
    /<key>EXUpdatesEnabled<\/key>\s*<false\/>/,
  );
});

test("expo-localization does not overwrite the stored layout direction", () => {
  expect(infoPlist).not.toMatch(/ExpoLocalization_(supports|forces)RTL/);
});

test("the home screen name is translated into Arabic", () => {
  expect(project.readFile("Farz/Supporting/ar.lproj/InfoPlist.strings")).toBe(
    'CFBundleDisplayName = "فرز";',
  );
});

test("the app targets iPhone and iPad", () => {
  expect(project.readFile("Farz.xcodeproj/project.pbxproj")).toContain(
    'TARGETED_DEVICE_FAMILY = "1,2"',
  );
});

test("the appearance follows the system setting", () => {
  expect(infoPlist).toMatch(/<key>UIUserInterfaceStyle<\/key>\s*<string>Automatic</);
});
