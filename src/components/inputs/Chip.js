import { View } from "react-native";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";

const FRAMES = { off: "border-line bg-card", on: "border-action bg-tint", filled: "border-action bg-action" };

export const choiceFrame = (look) => `rounded-control border-2 ${FRAMES[look]}`;

// An empty box, a tick and a leaf. They are drawn with borders, since there may be hundreds on a screen.
const MARKS = {
  off: "h-4 w-4 rounded-tick border-2 border-outline",
  on: "mx-1 mb-1 h-4 w-2 rotate-45 border-b-2 border-r-2 border-action",
  filled: "h-4 w-4 rounded-br-leaf rounded-tl-leaf bg-onAction",
};

// `look` is "off", "on" or "filled". A chip shows a mark as well as a colour, and keeps its size so that nothing
// moves under the thumb. So its `badge`, a word for its state, lies on its edge.
export function Chip({ label, badge, look, className = "", ...props }) {
  return (
    <Touchable
      aria-label={badge ? `${label}, ${badge}` : label}
      className={`min-h-11 max-w-full flex-row items-center gap-1.5 px-2 py-0.5 ${choiceFrame(look)} ${className}`}
      {...props}
    >
      <View key={look} className={MARKS[look]} />
      <Text size="compact" tone={look === "filled" ? "onAction" : "ink"} className="shrink">
        {label}
      </Text>
      {badge && <Badge>{badge}</Badge>}
    </Touchable>
  );
}

export const Badge = ({ children, ...props }) => (
  <View className="absolute -top-3 right-2 rounded-full border border-outline bg-card px-2" {...props}>
    <Text size="badge" tone="action" isStrong>
      {children}
    </Text>
  </View>
);

export const ChipRow = ({ className = "", ...props }) => (
  <View className={`flex-row flex-wrap gap-2 ${className}`} {...props} />
);
