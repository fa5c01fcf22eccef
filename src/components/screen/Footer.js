import { View } from "react-native";
import { COLUMN } from "./column";

// What stays at the foot of a screen, in the page's column and clear of the home bar.
export const Footer = ({ inset, children, ...props }) => (
  <View style={{ paddingBottom: inset }} {...props}>
    <View className={`${COLUMN} gap-2 py-3`}>{children}</View>
  </View>
);
