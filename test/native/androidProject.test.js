import { XML } from "expo/config-plugins";

import { generateNativeProject } from "./generateNativeProject";
import { readLibraryManifests } from "./readLibraryManifests";

const INTERNET = "android.permission.INTERNET";

let project;
let mainManifest;
let application;

function getPermissions({ manifest }) {
  const elements = [manifest["uses-permission"], manifest["uses-permission-sdk-23"]];
  return elements
    .flatMap((element) => element ?? [])
    .map(({ $ }) => ({ name: $["android:name"], mergeRule: $["tools:node"] }));
}

function readXml(filePath) {
  return XML.parseXMLAsync(project.readFile(`app/src/${filePath}`));
}

beforeAll(async () => {
  project = generateNativeProject("android");
  mainManifest = await readXml("main/AndroidManifest.xml");
  [application] = mainManifest.manifest.application;
});

afterAll(() => {
  project.remove();
});

describe("permissions", () => {
  test("the main manifest requests none", () => {
    const requested = getPermissions(mainManifest).filter(
      ({ mergeRule }) => mergeRule !== "remove",
    );

    expect(requested).toEqual([]);
  });

  test("the main manifest removes every permission that a library requests", async () => {
    const libraryManifests = await Promise.all(readLibraryManifests().map(XML.parseXMLAsync));
    const removals = libraryManifests
      .flatMap(getPermissions)
      .map(({ name }) => ({ name, mergeRule: "remove" }));

    // expo-file-system requests INTERNET, so this fails if the manifests were not found.
    expect(removals).toContainEqual({ name: INTERNET, mergeRule: "remove" });
    expect(getPermissions(mainManifest)).toEqual(expect.arrayContaining(removals));
  });

  test.each(["debug", "debugOptimized"])("the %s build restores INTERNET", async (buildType) => {
    const manifest = await readXml(`${buildType}/AndroidManifest.xml`);

    expect(getPermissions(manifest)).toContainEqual({ name: INTERNET, mergeRule: "replace" });
  });
});

describe("backup", () => {
  test("allowBackup is false", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test.each(["cloud-backup", "device-transfer"])("%s excludes the database", async (mode) => {
    const resourcePath = application.$["android:dataExtractionRules"].replace("@", "");
    const rules = await readXml(`main/res/${resourcePath}.xml`);

    const [{ exclude }] = rules["data-extraction-rules"][mode];
    expect(exclude).toContainEqual({ $: { domain: "file", path: "." } });
  });
});

test("updates are disabled", () => {
  expect(application["meta-data"]).toContainEqual({
    $: { "android:name": "expo.modules.updates.ENABLED", "android:value": "false" },
  });
});

test("right-to-left layout is supported", () => {
  expect(application.$["android:supportsRtl"]).toBe("true");
});

test("expo-localization does not overwrite the stored layout direction", () => {
  expect(project.readFile("app/src/main/res/values/strings.xml")).not.toMatch(
    /ExpoLocalization_(supports|forces)RTL/,
  );
});

test("the launcher name is translated into Arabic", () => {
  expect(project.readFile("app/src/main/res/values-b+ar/strings.xml")).toContain(
    '<string name="app_name">"فرز"</string>',
  );
});

test("the orientation is not locked", () => {
  expect(application.activity[0].$["android:screenOrientation"]).toBe("unspecified");
});
