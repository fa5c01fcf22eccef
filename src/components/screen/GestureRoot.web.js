// The navigator has no gestures in a browser.
export const GestureRoot = ({ children }) => children;
