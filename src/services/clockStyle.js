import { getCalendars } from "expo-localization";

export const isSetTo24Hours = () => getCalendars()[0].uses24hourClock;
