// Intensity and "How do you feel?" share one scale, and it runs the same way in both.
const WORDS = [
  "Calm",
  "Bothered",
  "Irritated",
  "Annoyed",
  "Frustrated",
  "Heated",
  "Angry",
  "Seething",
  "Furious",
  "Enraged",
];

export const LEVELS = WORDS.map((_, index) => index + 1);
export const MIN_LEVEL = 1;
export const MAX_LEVEL = LEVELS.length;

// From here up, Done offers a break, and Insights counts a technique's uses apart.
export const HIGH_LEVEL = 7;

export const wordFor = (level) => WORDS[level - 1];

export const outOfTen = (level) => `${level} of ${MAX_LEVEL}`;
