import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useNavigationState } from "@react-navigation/native";
import { TapGuard } from "@/components/base/TapGuard";
import { Routes } from "@/routes";
import { Home } from "@/scenes/home/Home";
import { useDatabase } from "@/stores/database";
import { SceneBoundary } from "./SceneBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

// On web the other tabs lie beneath the present one, where the keyboard could still reach them.
// The tabs also turn taps back on there, inside the stack's guard, so each needs its own.
function TabScene({ route, children }) {
  const isPresent = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  const generation = useDatabase((state) => state.generation);
  return (
    <TapGuard key={generation} className={isPresent ? "flex-1" : "flex-1 web:covered"}>
      <SceneBoundary>{children}</SceneBoundary>
    </TapGuard>
  );
}

const inTabScene = (props) => <TabScene {...props} />;
const renderTabBar = (props) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} screenLayout={inTabScene} tabBar={renderTabBar}>
      <Tab.Screen name={Routes.home} component={Home} />
      <Tab.Screen name={Routes.history} getComponent={() => require("@/scenes/history/History").History} />
      <Tab.Screen name={Routes.insights} getComponent={() => require("@/scenes/insights/Insights").Insights} />
      <Tab.Screen name={Routes.learn} getComponent={() => require("@/scenes/learn/Learn").Learn} />
    </Tab.Navigator>
  );
}
