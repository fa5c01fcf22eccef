// Joins the functions that stop several watchers into one, which calls them in order.
export const stopAll = (stops) => () => stops.forEach((stop) => stop());
