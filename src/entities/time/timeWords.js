import { nameDay } from "./calendar";
import { dayOf, timeOfDay } from "./moment";

// The words for a moment, on a given day and a phone that is set to 12 or 24 hours.
export function timeWords({ today, uses24Hours }) {
  // "21:15" or "9:15 PM"
  function formatTime(moment) {
    const time = timeOfDay(moment);
    if (uses24Hours) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
  }

  return { formatTime, nameMoment: (moment) => `${nameDay(dayOf(moment), today)}, ${formatTime(moment)}` };
}

// A day's or a moment's name, for the middle of a sentence.
export const midSentence = (name) => name.replace(/^(Today|Yesterday)/, (word) => word.toLowerCase());
