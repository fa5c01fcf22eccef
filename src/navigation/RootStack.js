import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useMemo } from "react";
import { Platform } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { Routes } from "@/routes";
import { useIsMotionReduced } from "@/stores/device";
import { Shell } from "./Shell";
import { StackScene } from "./StackScene";

const Stack = createStackNavigator();

const SHEET = { presentation: "transparentModal", gestureEnabled: false, cardOverlayEnabled: false };
// Narrower than the page margin, so a drag on the slider is never a swipe back.
const EDGE_SWIPE = { gestureResponseDistance: 14 };
// Each tab would otherwise put its name in the browser's title, and so in its history.
const FIXED_TITLE = { enabled: false };

const inStackScene = (props) => <StackScene {...props} />;

// getComponent keeps a scene's code from running until the scene is opened.
export function RootStack() {
  const { colors, scheme } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => ({ ...DefaultTheme, dark: scheme === "dark", colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors, scheme],
  );

  // A browser has no native driver, so the library leaves its own transitions out there. The fade does the same.
  const animate = (animation) => (isMotionReduced || Platform.OS === "web" ? "none" : animation);
  // Left to the default, whatever replaces the sheet would rise as a modal card and then jump to full size.
  const quietEntrance = { gestureEnabled: false, animation: animate("fade") };

  return (
    <NavigationContainer theme={theme} documentTitle={FIXED_TITLE}>
      <Stack.Navigator
        screenLayout={inStackScene}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          animation: animate(undefined),
          gestureEnabled: Platform.OS === "ios",
          // On web, detaching takes a screen out of the layout, and a long list loses its place.
          detachPreviousScreen: Platform.OS === "web" ? false : undefined,
        }}
      >
        <Stack.Screen name={Routes.shell} component={Shell} />
        <Stack.Screen
          name={Routes.sos}
          getComponent={() => require("@/scenes/sos/SosSheet").SosSheet}
          options={SHEET}
        />
        <Stack.Screen
          name={Routes.player}
          getComponent={() => require("@/scenes/player/Player").Player}
          options={quietEntrance}
        />
        <Stack.Screen
          name={Routes.done}
          getComponent={() => require("@/scenes/player/Done").Done}
          options={quietEntrance}
        />
        <Stack.Screen
          name={Routes.break}
          getComponent={() => require("@/scenes/break/Break").Break}
          options={quietEntrance}
        />
        <Stack.Screen name={Routes.plan} getComponent={() => require("@/scenes/plan/Plan").Plan} />
        <Stack.Screen
          name={Routes.editor}
          getComponent={() => require("@/scenes/editor/Editor").Editor}
          options={EDGE_SWIPE}
        />
        <Stack.Screen name={Routes.drafts} getComponent={() => require("@/scenes/home/Drafts").Drafts} />
        <Stack.Screen
          name={Routes.episode}
          getComponent={() => require("@/scenes/history/EpisodeDetail").EpisodeDetail}
        />
        <Stack.Screen
          name={Routes.article}
          getComponent={() => require("@/scenes/learn/ArticleReader").ArticleReader}
        />
        <Stack.Screen name={Routes.settings} getComponent={() => require("@/scenes/settings/Settings").Settings} />
        <Stack.Screen name={Routes.lists} getComponent={() => require("@/scenes/settings/Lists").Lists} />
        <Stack.Screen name={Routes.backup} getComponent={() => require("@/scenes/settings/Backup").Backup} />
        <Stack.Screen name={Routes.summary} getComponent={() => require("@/scenes/settings/Summary").Summary} />
        <Stack.Screen name={Routes.about} getComponent={() => require("@/scenes/settings/About").About} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
