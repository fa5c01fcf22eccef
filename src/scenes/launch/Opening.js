import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SosCircle } from "@/components/screen/SosCircle";
import { tabBarHeight } from "@/styles/tabBar";

// While the database opens: SOS alone, where it will stand above the tabs.
export const Opening = ({ onSos }) => (
  <View
    className="flex-1 items-end justify-end bg-page pr-4"
    style={{ paddingBottom: tabBarHeight(useSafeAreaInsets()) + 12 }}
  >
    {onSos && <SosCircle onPress={onSos} />}
  </View>
);
