import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SosButton } from "@/components/screen/SosButton";
import { tabBarHeight } from "@/styles/tabBar";

// While the database opens: SOS alone, where it will stand above the tabs.
export const Opening = () => (
  <View
    className="flex-1 items-end justify-end bg-page pr-4"
    style={{ paddingBottom: tabBarHeight(useSafeAreaInsets()) + 12 }}
  >
    <SosButton />
  </View>
);
