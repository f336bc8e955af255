import { useMemo } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { PaperProvider, ThemeProvider } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { createPaperTheme } from "../../constants/libraryThemes";
import { createTheme } from "../../constants/theme";
import { ServicesContext } from "../../hooks/useServices";
import { ThemeContext } from "../../hooks/useTheme";
import { Icon } from "./Icon";

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function AppProviders({ services, children }) {
  const isDark = useColorScheme() === "dark";
  const isRightToLeft = services.layoutDirection.isRightToLeft();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(() => createTheme({ isDark, isRightToLeft }), [isDark, isRightToLeft]);
  const paperTheme = useMemo(
    () => createPaperTheme(theme, isMotionReduced),
    [theme, isMotionReduced],
  );

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeContext value={theme}>
              <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
                {/* PaperProvider resets the animation scale of the theme that it is given. */}
                <ThemeProvider theme={paperTheme}>{children}</ThemeProvider>
              </PaperProvider>
            </ThemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
