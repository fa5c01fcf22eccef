import { View } from "react-native";
import { CARD } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { Touchable } from "@/components/base/Touchable";

// A switch whose whole row is its target, for a hand that shakes.
export const Switch = ({ label, isOn, onChange, className = "px-4", ...props }) => (
  <Touchable
    role="switch"
    aria-label={label}
    aria-checked={isOn}
    className={`min-h-14 max-w-full flex-row items-center justify-between gap-1.5 ${CARD} ${className}`}
    onPress={() => onChange(!isOn)}
    {...props}
  >
    <Text className="shrink">{label}</Text>
    <View
      className={`h-7 w-11 justify-center rounded-full border-2 px-0.5 ${isOn ? "items-end border-action bg-action" : "items-start border-outline bg-page"}`}
    >
      <View className={`h-5 w-5 rounded-full ${isOn ? "bg-onAction" : "bg-outline"}`} />
    </View>
  </Touchable>
);
