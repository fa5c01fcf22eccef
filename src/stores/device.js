import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { MINUTE_MS, momentAt, wallTimeOf } from "@/entities/moment";
import { watchReturn } from "@/services/presence";

function clockReading() {
  const now = Date.now();
  return { now, wallTime: wallTimeOf(momentAt(now)) };
}

const useDevice = create(() => ({ ...clockReading(), isMotionReduced: false }));

// As of the last reading, which is at most a minute old.
export const useNow = () => useDevice((state) => state.now);

export const useToday = () => useDevice((state) => state.wallTime.slice(0, 10));

export const useHour = () => useDevice((state) => Number(state.wallTime.slice(11, 13)));

export const useIsMotionReduced = () => useDevice((state) => state.isMotionReduced);

export const readClock = () => useDevice.setState(clockReading());

// Follows the date and the reduce-motion setting. Reanimated reads that setting only at launch.
export function watchDevice() {
  let nextMinute;
  const readEachMinute = () => {
    readClock();
    clearTimeout(nextMinute);
    nextMinute = setTimeout(readEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const setIsMotionReduced = (isMotionReduced) => useDevice.setState({ isMotionReduced });

  readEachMinute();
  AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  const motion = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsMotionReduced);
  const stopWatchingReturn = watchReturn(readEachMinute);
  return () => {
    clearTimeout(nextMinute);
    motion.remove();
    stopWatchingReturn();
  };
}
