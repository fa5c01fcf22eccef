import { View } from "react-native";
import { SosButton } from "./SosButton";
import { Toast } from "./Toast";

// A screen's pinned buttons, with SOS beside them and the toast above.
export const BesideSos = ({ children }) => (
  <View>
    <Toast />
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">{children}</View>
      <SosButton />
    </View>
  </View>
);
