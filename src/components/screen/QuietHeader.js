import { View } from "react-native";
import { Heading, Text } from "@/components/base/Text";
import { COLUMN } from "./column";

// For a screen with no header band: its name, and in the corner how much is left.
export const QuietHeader = ({ title, children }) => (
  <View className={`${COLUMN} flex-row items-center gap-3 pt-3`}>
    <Heading level={1} size="pinned" className="flex-1">
      {title}
    </Heading>
    {children}
  </View>
);

export const CornerText = (props) => (
  <Text size="pinned" tone="muted" isStrong style={{ fontVariant: ["tabular-nums"] }} {...props} />
);
