import { Platform, View } from "react-native";
import { Icon } from "@/components/base/Icon";
import { FixedText } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";
import { Routes } from "@/routes";
import { TAB_ROW_HEIGHT, tabBarHeight } from "@/styles/tabBar";

const ICONS = { [Routes.home]: "home", [Routes.history]: "clock", [Routes.insights]: "bars", [Routes.learn]: "book" };

// iOS has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const SHADOW = { boxShadow: "0 4px 12px rgba(0, 0, 0, 0.2)" };

function TabButton({ name, isActive, onPress }) {
  const tone = isActive ? "onBand" : "onBandMuted";
  return (
    <Touchable
      role={TAB_ROLE}
      testID={`tab-${name.toLowerCase()}`}
      aria-label={name}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      className={`flex-1 items-center justify-center rounded-control ${isActive ? "bg-pill" : "bg-transparent"}`}
      onPress={onPress}
    >
      <Icon name={ICONS[name]} tone={tone} size={22} />
      <FixedText fontSize={13} tone={tone} isStrong={isActive}>
        {name}
      </FixedText>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  return (
    <View className="bg-page" style={{ height: tabBarHeight(insets) }}>
      <View className="w-full max-w-page self-center px-3" style={{ height: TAB_ROW_HEIGHT }}>
        <View role="tablist" className="flex-1 flex-row rounded-card bg-bar p-1.5" style={SHADOW}>
          {state.routes.map(({ name, key }, index) => (
            <TabButton
              key={name}
              name={name}
              isActive={index === state.index}
              onPress={() => {
                // The present tab answers this by scrolling to its top.
                navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
