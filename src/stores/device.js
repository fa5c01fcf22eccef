import { getCalendars } from "expo-localization";
import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { MINUTE_MS, momentAt, wallTimeOf } from "@/entities/time/moment";
import { timeWords } from "@/entities/time/timeWords";
import { presentZoneOffsets } from "@/entities/time/utcOffset";
import { isSetTo24Hours } from "@/services/clockStyle";
import { watchReturn } from "@/services/presence";
import { watchScreenReader } from "@/services/screenReader";
import { stopAll } from "@/services/stopAll";
import { showToast } from "./toast";

function clockReading() {
  const now = Date.now();
  return { now, wallTime: wallTimeOf(momentAt(now)), uses24Hours: isSetTo24Hours() };
}

const useDevice = create(() => ({ clock: null, isMotionReduced: false, isScreenReaderOn: false }));

// A screen may draw before watchClock has read the clock.
let firstReading;
const useClock = (select) => useDevice((state) => select(state.clock ?? (firstReading ??= clockReading())));

// As of the last reading, which is at most a minute old.
export const useNow = () => useClock((clock) => clock.now);

export const useToday = () => useClock((clock) => clock.wallTime.slice(0, 10));

const wordsOn = (today, uses24Hours) => ({ today, uses24Hours, ...timeWords({ today, uses24Hours }) });

// `{ today, uses24Hours, formatTime, nameMoment }`
export const useTimeWords = () =>
  wordsOn(
    useToday(),
    useClock((clock) => clock.uses24Hours),
  );

export function readTimeWords() {
  const { wallTime, uses24Hours } = clockReading();
  return wordsOn(wallTime.slice(0, 10), uses24Hours);
}

export const useHour = () => useClock((clock) => Number(clock.wallTime.slice(11, 13)));

export const useIsMotionReduced = () => useDevice((state) => state.isMotionReduced);

export const useIsScreenReaderOn = () => useDevice((state) => state.isScreenReaderOn);

export const isScreenReaderOn = () => useDevice.getState().isScreenReaderOn;

export const readClock = () => useDevice.setState({ clock: clockReading() });

// Calls back whenever the wall clock shows another minute, until the function that it returns is called.
export const watchMinutes = (onChange) =>
  useDevice.subscribe(({ clock }, before) => clock?.wallTime !== before.clock?.wallTime && onChange());

// Where Intl gives no offset, times stay in the zone of the launch, and only a restart moves them.
function watchStaleZone() {
  if (presentZoneOffsets([Date.now()])[0] !== null) return () => {};
  const zoneName = () => getCalendars()[0].timeZone;
  const launchZone = zoneName();
  return watchReturn(() => {
    if (zoneName() !== launchZone) showToast("Your time zone has changed. Restart the app to use local time.");
  });
}

// Reads the clock each minute and on each return to the app, so that "Today" and the greeting stay true.
export function watchClock() {
  let nextMinute;
  const readEachMinute = () => {
    readClock();
    clearTimeout(nextMinute);
    nextMinute = setTimeout(readEachMinute, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  readEachMinute();
  return stopAll([watchReturn(readEachMinute), watchStaleZone(), () => clearTimeout(nextMinute)]);
}

// Follows the screen reader and the reduce-motion setting, which Reanimated reads only at launch.
export function watchAccessibility() {
  const setIsMotionReduced = (isMotionReduced) => useDevice.setState({ isMotionReduced });
  AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  const motion = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsMotionReduced);
  const stopWatchingReader = watchScreenReader((isOn) => useDevice.setState({ isScreenReaderOn: isOn }));
  return () => {
    motion.remove();
    stopWatchingReader();
  };
}
