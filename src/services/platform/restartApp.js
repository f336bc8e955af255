import { reloadAppAsync } from "expo";
import * as Updates from "expo-updates";

/** Requests a reload of the JavaScript bundle. The promise can resolve before the reload starts. */
export async function restartApp() {
  try {
    await Updates.reloadAsync();
  } catch {
    // Updates.reloadAsync rejects in development builds and in Expo Go.
    await reloadAppAsync();
  }
}
