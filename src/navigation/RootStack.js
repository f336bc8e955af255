import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { TapGuard } from "../components/common/TapGuard";
import { createNavigationTheme } from "../constants/libraryThemes";
import { useTheme } from "../hooks/useTheme";
import { CaseEntryScreen } from "../screens/caseEntry/CaseEntryScreen";
import { DisclaimerReviewScreen } from "../screens/disclaimer/DisclaimerReviewScreen";
import { DisclaimerScreen } from "../screens/disclaimer/DisclaimerScreen";
import { CaseDetailScreen } from "../screens/history/CaseDetailScreen";
import { PracticeRoundScreen } from "../screens/practice/PracticeRoundScreen";
import { PracticeStartScreen } from "../screens/practice/PracticeStartScreen";
import { ResultScreen } from "../screens/result/ResultScreen";
import { ReviewCasesScreen } from "../screens/review/ReviewCasesScreen";
import { ReviewSummaryScreen } from "../screens/review/ReviewSummaryScreen";
import { RuleDetailScreen } from "../screens/rules/RuleDetailScreen";
import { useSettingsStore } from "../stores/settingsStore";
import { MainTabs } from "./MainTabs";

const Stack = createStackNavigator();

function renderScreenLayout({ children }) {
  return <TapGuard>{children}</TapGuard>;
}

export function RootStack({ initialTabName }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isMotionReduced = useReducedMotion();
  const isDisclaimerAccepted = useSettingsStore((state) => state.disclaimerAcceptedAt !== null);

  return (
    <NavigationContainer theme={navigationTheme} direction={theme.isRightToLeft ? "rtl" : "ltr"}>
      <Stack.Navigator
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: "none" }),
        }}
      >
        {isDisclaimerAccepted ? (
          <>
            <Stack.Screen name="MainTabs">
              {() => <MainTabs initialTabName={initialTabName} />}
            </Stack.Screen>
            <Stack.Screen name="CaseEntry" component={CaseEntryScreen} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="CaseDetail" component={CaseDetailScreen} />
            <Stack.Screen name="RuleDetail" component={RuleDetailScreen} />
            <Stack.Screen name="PracticeStart" component={PracticeStartScreen} />
            <Stack.Screen name="PracticeRound" component={PracticeRoundScreen} />
            <Stack.Screen name="ReviewSummary" component={ReviewSummaryScreen} />
            <Stack.Screen name="ReviewCases" component={ReviewCasesScreen} />
            <Stack.Screen name="DisclaimerReview" component={DisclaimerReviewScreen} />
          </>
        ) : (
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
