import { View } from "react-native";
import { Icon } from "./Icon";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

const FRAMES = { off: "border-line bg-card", on: "border-action bg-tint", filled: "border-action bg-action" };

export const choiceFrame = (look) => `rounded-control border-2 ${FRAMES[look]}`;

// `look` is "off", "on" or "filled". A chip shows a mark as well as a colour, and keeps its width so that nothing
// moves under the thumb.
export function Chip({ label, caption, look, mark = "check", isLarge, className = "", ...props }) {
  const textTone = look === "filled" ? "onAction" : undefined;
  return (
    <Touchable
      aria-label={caption ? `${label}, ${caption}` : label}
      className={`${isLarge ? "min-h-14" : "min-h-12"} max-w-full flex-row items-center gap-2 px-3 py-1.5 ${choiceFrame(look)} ${className}`}
      {...props}
    >
      <View
        className={`h-5 w-5 items-center justify-center rounded-mark border-2 ${look === "off" ? "border-outline bg-transparent" : "border-action bg-action"}`}
      >
        {look !== "off" && <Icon name={mark} tone="onAction" size={look === "filled" ? 20 : 14} strokeWidth={2.6} />}
      </View>
      <View className="shrink">
        <Text tone={textTone}>{label}</Text>
        {caption && <Hint tone={textTone ?? "muted"}>{caption}</Hint>}
      </View>
    </Touchable>
  );
}

export const CheckChip = ({ isChecked, ...props }) => (
  <Chip role="checkbox" aria-checked={isChecked} look={isChecked ? "on" : "off"} {...props} />
);

export const ChipRow = (props) => <View className="flex-row flex-wrap gap-2" {...props} />;
