// Each view is the left half of a drawing on a grid of 100, in painting order, and is mirrored for the right half.
// `part` names a muscle group in techniques.json. A shape is filled and outlined, unless it `isLine`, which has no
// fill, or `isPatch`, which has no outline and shows only when its group is picked.
// `place` is `[x, y, degrees, scale]`, for a hand, which is drawn pointing up from its wrist at 0 0.

const OPEN_HAND =
  "M-8 0C-8-6-12-10-12.5-18L-16-33C-17-37.5-11.5-39-10.3-34.5L-7.5-25L-8.5-43C-8.7-47.5-2.7-48-2.4-43.5" +
  "L-1.3-27L-.3-46C0-50.5 6-50.3 5.9-45.8L5.3-26.5L9-42C10-46.3 15.7-45 14.8-40.5L11.5-18L17-24" +
  "C20-27 24.5-23.5 22-20C18-14 15-7 8-3V0";

const FIST =
  "M-8 0C-8-6-13-10-13-18V-27C-13-31.5-7-31.5-7-28C-7-34-.5-34-.5-29.5C-.5-35 6-35 6-29.5" +
  "C6-33.5 12.5-33.5 12.5-28V-23C17-21 17-11 8-3V0";

function hands(outline, creases, place) {
  return [
    { d: "M-9.5 0H9.5L10.5 11H-10.5Z", place },
    { part: "hands", d: outline, place },
    { d: `${creases}M-9.5 0H9.5`, isLine: true, place },
  ];
}

const OPEN_HANDS = hands(OPEN_HAND, "M9-17Q2-13 2-5M-8-19Q-1-18 5-21", [30, 70, -10, 0.9]);

const FISTS = hands(
  FIST,
  "M-7-28V-19M-.5-29.5V-23M6-29.5V-23M12.5-23H0C-4-23-4-16.5 0-16.5H7M-13-21C-12-17-8-17-7-19",
  [33, 64, -6, 0.95],
);

const BODY = [
  { part: "legs", d: "M41.5 89C41 92.5 36.5 93.5 37 95.3C37.5 96.6 45 96.4 46.6 95.6C47.3 94 46.8 92 46.6 89Z" },
  { part: "legs", d: "M50 55H39.8C38.5 66 39.8 78 40.6 90Q44 91 47.4 90L50 64" },
  { d: "M30.4 43C28.8 47 28.4 51 27.4 55.2L30.8 56.2C32.4 52.5 34.8 49 36 44.5" },
  { d: OPEN_HAND, place: [29.2, 55.4, 196, 0.22] },
  { part: "arms", d: "M33.6 30.5C32 35 31 39 29.4 43.2Q32.5 45.8 36.6 45.4L40 35Z" },
  { d: "M50 27H38L39.4 37C40.4 44 40.2 50 38.8 56.5Q44 58.4 50 58.4" },
  { part: "stomach", d: "M50 42.5C40.5 42.5 40.5 56 50 56", isPatch: true },
  { part: "shoulders", d: "M50 19H47.2V24.5L46 30H50" },
  { part: "shoulders", d: "M50 28.6Q46.6 28.6 45.6 25C41 26.8 35.5 26.4 33.4 31Q40 36 50 34.5" },
  { d: "M50 4.5C45.5 4.5 43 8 43 12.5S45.8 21.8 50 21.8" },
  { d: "M50 3C43.5 3 41.2 8 42.8 14C44 10.5 47.5 10 50 7" },
  { d: "M45.3 14.2Q46.7 15.4 48.1 14.2M48.2 18.2Q49 18.8 50 18.8", isLine: true },
];

const FACE = [
  { d: "M50 66H40V79Q39 85 29 87Q38 94 50 94" },
  { d: "M27 43C20 40 21 56 28.5 57Z" },
  { d: "M50 10C34 10 26 21 26 38V45C26 65 38 78 50 78" },
  { part: "forehead", d: "M50 17C41 19 33 25 31 33Q41 30 50 33.5", isPatch: true },
  { part: "eyes", d: "M38.5 40.5C26.5 40.5 26.5 53 38.5 53S50.5 40.5 38.5 40.5", isPatch: true },
  { part: "jaw", d: "M50 77.5C41 77.5 32 70 28.4 57C34 66 42 71 50 71", isPatch: true },
  { d: "M50 6C30 6 21 20 25.5 43C28 28 40 23 50 14" },
  {
    d: "M33 45.5Q38.5 50.5 44 45.5M32 38Q38 35 44.5 37.5M46.5 56.5Q48 58.5 50 58.5M43.5 64.5Q46.5 66.2 50 66.2M44 11Q33 16 29 26",
    isLine: true,
  },
];

// The drawing comes in close for the hands and for the face.
export function viewOf(part, isTense) {
  if (part === "hands") return isTense ? FISTS : OPEN_HANDS;
  return part && FACE.some((shape) => shape.part === part) ? FACE : BODY;
}
