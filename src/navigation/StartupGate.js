import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";

import { useStartup } from "../hooks/useStartup";
import { DatabaseErrorScreen } from "../screens/startup/DatabaseErrorScreen";
import { RootStack } from "./RootStack";

/** Keeps the splash screen visible until the fonts and the stored settings are ready. */
export function StartupGate({ areFontsReady }) {
  const { initialTabName, error, runStartup } = useStartup();
  const isReady = areFontsReady && (initialTabName !== null || error !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return error ? (
    <DatabaseErrorScreen error={error} onRetry={runStartup} />
  ) : (
    <RootStack initialTabName={initialTabName} />
  );
}
