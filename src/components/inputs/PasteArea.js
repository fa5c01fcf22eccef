export const PasteArea = ({ children }) => children;
