// Must be first: uuid needs crypto.getRandomValues, which Hermes does not implement.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import * as SQLite from "expo-sqlite";
import { v4 as generateUuid } from "uuid";

import App from "./App";
import appConfig from "./app.json";
import { fileSharing } from "./src/services/platform/fileSharing";
import { getDeviceLanguage } from "./src/services/platform/getDeviceLanguage";
import { layoutDirection } from "./src/services/platform/layoutDirection";
import { restartApp } from "./src/services/platform/restartApp";
import { createStorage } from "./src/services/storage/createStorage";

// App hides the splash screen when its first screen is ready.
SplashScreen.preventAutoHideAsync();

const services = {
  ...createStorage(SQLite),
  fileSharing,
  layoutDirection,
  restartApp,
  getDeviceLanguage,
  getCurrentTime: () => new Date(),
  generateId: () => generateUuid(),
  appVersion: appConfig.expo.version,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
