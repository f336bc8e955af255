import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet } from "react-native";

import { Pane } from "../components/common/Pane";
import { LAYOUT } from "../constants/theme";
import { useLayout } from "../hooks/useLayout";
import { HistoryScreen } from "../screens/history/HistoryScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { RulesScreen } from "../screens/rules/RulesScreen";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator();

export function MainTabs({ initialTabName }) {
  const { width, hasRail } = useLayout();

  const renderScreenLayout = ({ children }) => (
    <Pane
      width={hasRail ? width - LAYOUT.railWidth : width}
      innerSide={hasRail ? "start" : null}
      style={styles.pane}
    >
      {children}
    </Pane>
  );

  return (
    <Tabs.Navigator
      initialRouteName={initialTabName}
      tabBar={(props) => <TabBar {...props} isRail={hasRail} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? "left" : "bottom" }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Rules" component={RulesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
});
