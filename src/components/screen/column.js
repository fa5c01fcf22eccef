// The page's width and margins.
export const COLUMN = "w-full max-w-page self-center px-4";
