import { useDerivedValue } from "react-native-reanimated";
import { progressThrough } from "@/entities/timeline";

export const useStepProgress = ({ start, end }, position) =>
  useDerivedValue(() => progressThrough({ start, end }, position.get()));
