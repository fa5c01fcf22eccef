import { useDerivedValue } from "react-native-reanimated";
import { progressThrough } from "@/entities/exercise/timeline";

export const useStepProgress = ({ start, end }, position) =>
  useDerivedValue(() => progressThrough({ start, end }, position.get()));
