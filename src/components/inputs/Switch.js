import { View } from "react-native";
import { RowLabel } from "@/components/base/Rows";
import { Touchable } from "@/components/base/Touchable";

// A switch whose whole row is its target, for a hand that shakes.
export const Switch = ({ label, hint, isOn, onChange, ...props }) => (
  <Touchable
    role="switch"
    aria-label={label}
    accessibilityHint={hint}
    aria-checked={isOn}
    className="min-h-14 flex-row items-center gap-2 py-1.5"
    onPress={() => onChange(!isOn)}
    {...props}
  >
    <RowLabel label={label} hint={hint} className="flex-1" />
    <View
      className={`h-7 w-11 justify-center rounded-full border-2 px-0.5 ${isOn ? "items-end border-action bg-action" : "items-start border-outline bg-page"}`}
    >
      <View className={`h-5 w-5 rounded-full ${isOn ? "bg-onAction" : "bg-outline"}`} />
    </View>
  </Touchable>
);
