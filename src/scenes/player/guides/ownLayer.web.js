// Lets a browser move a view without painting it again.
export const OWN_LAYER = { willChange: "transform" };
