// A browser reports its text size through rem, not through fontScale.
export const useCellStyle = (width) => ({ flexGrow: 1, flexBasis: `${width / 16}rem` });
