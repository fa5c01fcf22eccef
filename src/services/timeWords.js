import { nameDay } from "@/entities/calendar";
import { dayOf, timeOfDay } from "@/entities/moment";
import { isSetTo24Hours } from "./clockStyle";

let uses24Hours;

// "21:15" or "9:15 PM", as the phone is set.
export function formatTime(moment) {
  uses24Hours ??= isSetTo24Hours();
  const time = timeOfDay(moment);
  if (uses24Hours) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

export const nameMoment = (moment, today) => `${nameDay(dayOf(moment), today)}, ${formatTime(moment)}`;
