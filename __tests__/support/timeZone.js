// Jest cannot change its process's zone. As on Hermes after travel, only toLocaleString follows the new one.
const { prototype } = Date;
const { toLocaleString } = prototype;

export const ZONES = [
  "Europe/Berlin",
  "America/Los_Angeles",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
  "Australia/Lord_Howe",
  "UTC",
];

// "YYYY-MM-DDTHH:mm:ss" on the wall in a zone, by Intl and not by the app's arithmetic.
export const wallClockIn = (timeZone, at) => toLocaleString.call(new Date(at), "sv-SE", { timeZone }).replace(" ", "T");

export function travelTo(timeZone, phoneOptions) {
  prototype.toLocaleString = function inZone(locale, options) {
    return toLocaleString.call(this, locale, { timeZone, ...options, ...phoneOptions });
  };
}

export function leaveTimeZone() {
  prototype.toLocaleString = toLocaleString;
}
