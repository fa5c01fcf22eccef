import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { View } from "react-native";
import { Routes } from "@/routes";
import { Home } from "@/scenes/home/Home";
import { Notice } from "@/scenes/launch/Notice";
import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";
import { SceneBoundary } from "./SceneBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

// On web the other tabs lie beneath the present one, where the keyboard could still reach them.
function TabScene({ route, children }) {
  const isPresent = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const generation = useDatabase((state) => state.generation);
  return (
    <View key={generation} className={isPresent ? "flex-1" : "flex-1 web:covered"}>
      <SceneBoundary>{children}</SceneBoundary>
    </View>
  );
}

const inTabScene = ({ route, children }) => <TabScene route={route}>{children}</TabScene>;
const renderTabBar = (props) => <TabBar {...props} />;

// The tabs are mounted while the database opens, so that SOS is there from the first frame.
function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} screenLayout={inTabScene} tabBar={renderTabBar}>
      <Tab.Screen name={Routes.home} component={Home} />
      <Tab.Screen name={Routes.history} getComponent={() => require("@/scenes/history/History").History} />
      <Tab.Screen name={Routes.insights} getComponent={() => require("@/scenes/insights/Insights").Insights} />
      <Tab.Screen name={Routes.learn} getComponent={() => require("@/scenes/learn/Learn").Learn} />
    </Tab.Navigator>
  );
}

export function Shell() {
  const failure = useDatabase((state) => state.failure);
  const isNoticeDue = useSettings((settings) => settings.disclaimerAcknowledged === false);
  if (failure) {
    // Required only now, since it brings Repair and Restore with it.
    const { DatabaseFailure } = require("@/scenes/launch/DatabaseFailure");
    return <DatabaseFailure reason={failure} />;
  }
  if (isNoticeDue) return <Notice />;
  return <Tabs />;
}
