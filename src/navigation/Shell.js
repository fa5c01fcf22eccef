import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TapGuard } from "@/components/TapGuard";
import { Routes } from "@/routes";
import { Home } from "@/scenes/home/Home";
import { DatabaseFailure } from "@/scenes/launch/DatabaseFailure";
import { Notice } from "@/scenes/launch/Notice";
import { useDatabase } from "@/stores/database";
import { SceneBoundary } from "./SceneBoundary";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

const inBoundary = ({ children }) => <SceneBoundary>{children}</SceneBoundary>;
const renderTabBar = (props) => <TabBar {...props} />;

// The tabs are mounted while the database opens, so that SOS is there from the first frame.
function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} screenLayout={inBoundary} tabBar={renderTabBar}>
      <Tab.Screen name={Routes.home} component={Home} />
      <Tab.Screen name={Routes.history} getComponent={() => require("@/scenes/history/History").History} />
      <Tab.Screen name={Routes.insights} getComponent={() => require("@/scenes/insights/Insights").Insights} />
      <Tab.Screen name={Routes.learn} getComponent={() => require("@/scenes/learn/Learn").Learn} />
    </Tab.Navigator>
  );
}

export function Shell() {
  const failure = useDatabase((state) => state.failure);
  const isNoticeDue = useDatabase((state) => state.settings?.disclaimerAcknowledged === false);
  if (failure) return <DatabaseFailure reason={failure} />;
  if (isNoticeDue) return <Notice />;
  return <GuardedTabs />;
}

function GuardedTabs() {
  // With the database already open, the tabs are following a tap on Continue or Retry.
  const isLaunching = useDatabase.getState().status === "opening";
  return (
    <TapGuard className="flex-1" isOpenAtFirst={isLaunching}>
      <Tabs />
    </TapGuard>
  );
}
