// On phones a touch ends with the view that it began on.
export const keepTouch = undefined;
