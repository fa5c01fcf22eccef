// Phones move a view without drawing it again.
export const OWN_LAYER = {};
