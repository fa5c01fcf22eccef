import { View } from "react-native";

// A field's first line: what it is or holds, and at the end a button of plain text.
export const FieldRow = ({ children, button }) => (
  <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
    <View className="shrink">{children}</View>
    <View className="-mx-3">{button}</View>
  </View>
);
