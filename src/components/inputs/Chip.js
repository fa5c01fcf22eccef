import { View } from "react-native";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";

// The tick and the firmer border take their room from the padding, so a chip keeps its size and moves no other.
const FRAMES = {
  unchecked: "border border-outline bg-card py-[3px] pl-[16px] pr-[16px]",
  checked: "border-2 border-action bg-tint py-0.5 pl-1.5 pr-2",
};

// Drawn with borders, since there may be hundreds on a screen.
const Tick = () => <View className="mb-0.5 ml-1 mr-1.5 h-3 w-1.5 rotate-45 border-b-2 border-r-2 border-action" />;

export const Chip = ({ label, isChecked, ...props }) => (
  <Touchable
    role="checkbox"
    aria-label={label}
    aria-checked={isChecked}
    className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center rounded-chip ${FRAMES[isChecked ? "checked" : "unchecked"]}`}
    {...props}
  >
    {isChecked && <Tick />}
    <Text size="compact" className="shrink">
      {label}
    </Text>
  </Touchable>
);

export const ChipRow = ({ className = "", ...props }) => (
  <View className={`flex-row flex-wrap gap-2 ${className}`} {...props} />
);
