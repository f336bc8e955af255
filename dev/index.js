import "./emulateNativeApis";

import { registerRootComponent } from "expo";
import * as SQLite from "expo-sqlite";
import { StyleSheet, View } from "react-native";
import { v4 as generateUuid } from "uuid";

import App from "../App";
import appConfig from "../app.json";
import { getDeviceLanguage } from "../src/services/platform/getDeviceLanguage";
import { createStorage } from "../src/services/storage/createStorage";
import { BareInput } from "./BareInput";
import { browserFileSharing } from "./browserFileSharing";
import { browserLayoutDirection } from "./browserLayoutDirection";

import { bulkInsertSampleCases } from "./bulkInsertSampleCases";
import { insertSampleCases } from "./sampleCases";

const services = {
  ...createStorage(SQLite),
  fileSharing: browserFileSharing,
  layoutDirection: browserLayoutDirection,
  restartApp: async () => location.reload(),
  getDeviceLanguage,
  getCurrentTime: () => new Date(),
  generateId: () => generateUuid(),
  appVersion: appConfig.expo.version,
};

// For the browser console and the browser tests.
window.farz = {
  services,
  bulkInsertSampleCases,
  insertSampleCases: (caseCount) =>
    insertSampleCases(services.caseRepository, caseCount, new Date()),
};

function Preview() {
  return (
    <View dir={browserLayoutDirection.isRightToLeft() ? "rtl" : "ltr"} style={styles.root}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

registerRootComponent(new URLSearchParams(location.search).has("bareInput") ? BareInput : Preview);
