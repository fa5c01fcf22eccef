// Jest cannot change its process's zone. As on Hermes after travel, only a newly made formatter follows the new one.
const realIntl = Intl;
const { DateTimeFormat } = Intl;
const { toLocaleString } = Date.prototype;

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

// `phoneOptions` overrule the caller's, as a phone's settings can.
export function travelTo(timeZone, phoneOptions) {
  Intl.DateTimeFormat = function inZone(locale, options) {
    return new DateTimeFormat(locale, { timeZone, ...options, ...phoneOptions });
  };
}

// Hermes built without Intl, whose toLocaleString ignores its arguments.
export function removeIntl() {
  delete globalThis.Intl;
  Object.assign(Date.prototype, { toLocaleString: () => "Jan 6, 2027, 6:40:00 PM" });
}

export function leaveTimeZone() {
  globalThis.Intl = Object.assign(realIntl, { DateTimeFormat });
  Object.assign(Date.prototype, { toLocaleString });
}
