import { intensityRamp, onIntensity, themes } from "@/styles/palette";

const linearChannels = (hex) =>
  [1, 3, 5].map((start) => {
    const channel = parseInt(hex.slice(start, start + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });

function luminance(hex) {
  const [red, green, blue] = linearChannels(hex);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (lighter + 0.05) / (darker + 0.05);
}

const pairs = (inks, grounds, minimum) => inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground, minimum })));

// The fade blends in near-linear light, so its luminance lies between that of its ends.
const PAIRS = [
  ...pairs(["ink", "muted", "action"], ["page", "card", "sheet", "tint", "fadeStart", "fadeEnd"], 4.5),
  ...pairs(["caution"], ["page", "card", "cautionTint"], 4.5),
  ...pairs(["onBand", "onBandMuted"], ["band", "bar"], 4.5),
  ...pairs(["onBand"], ["pill"], 4.5),
  ...pairs(["onAction"], ["action"], 4.5),
  ...pairs(["ink"], ["shade"], 4.5),
  ...pairs(["page"], ["ink"], 4.5),
  ...pairs(["onWarm"], ["warm"], 4.5),
  ...pairs(["onNight"], ["night", "nightFill"], 4.5),
  ...pairs(["outline", "warm"], ["page", "card"], 3),
  ...pairs(["ink"], ["guide"], 3),
];

test.each(Object.entries(themes))("every pairing in the %s theme meets WCAG AA", (_name, colors) => {
  expect(PAIRS.filter(({ ink, ground, minimum }) => contrast(colors[ink], colors[ground]) < minimum)).toEqual([]);
});

test("each number can be read on its intensity's colour", () => {
  expect(intensityRamp.filter((color, index) => contrast(onIntensity(index + 1), color) < 4.5)).toEqual([]);
});
