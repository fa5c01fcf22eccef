import { View } from "react-native";
import { intensityRamp } from "@/styles/palette";
import { FixedText } from "./Text";

export const IntensityChip = ({ level }) => (
  <View
    aria-hidden
    className="h-10 w-10 items-center justify-center rounded-full border-4 bg-card"
    style={{ borderColor: intensityRamp[level - 1] }}
  >
    <FixedText fontSize={17}>{level}</FixedText>
  </View>
);
