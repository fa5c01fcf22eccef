// expo-localization gives no answer in a browser.
export const isSetTo24Hours = () => !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;
