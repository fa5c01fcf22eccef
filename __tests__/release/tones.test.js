const fs = require("node:fs");
const path = require("node:path");

const FOLDER = path.join(__dirname, "../../assets/tones");
const FILES = fs.readdirSync(FOLDER);

function load(name) {
  const bytes = fs.readFileSync(path.join(FOLDER, name));
  const samples = Array.from(
    { length: (bytes.length - 44) / 2 },
    (_, index) => bytes.readInt16LE(44 + index * 2) / 32_768,
  );
  return { samples, rate: bytes.readUInt32LE(24), size: bytes.length };
}

const peakOf = (samples) => samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);

// In Hz, from the upward zero crossings in each fifth of the tone.
function pitchesOf({ samples, rate }) {
  const length = Math.floor(samples.length / 5);
  return [0, 1, 2, 3, 4].map((fifth) => {
    const part = samples.slice(fifth * length, (fifth + 1) * length);
    return (part.filter((sample, index) => sample >= 0 && part[index - 1] < 0).length * rate) / length;
  });
}

test("all the tones come to under 400 KB", () => {
  expect(FILES.reduce((sum, name) => sum + load(name).size, 0)).toBeLessThan(400_000);
});

test.each(FILES)("%s peaks between -12 and -9 dBFS, has no jump, and is near silence at both ends", (name) => {
  const { samples, rate } = load(name);
  const decibels = 20 * Math.log10(peakOf(samples));
  expect([decibels > -12, decibels < -9]).toEqual([true, true]);
  expect(peakOf(samples.map((sample, index) => sample - (samples[index - 1] ?? 0)))).toBeLessThan(0.07);
  const edge = Math.round(rate * 0.002);
  expect(peakOf([...samples.slice(0, edge), ...samples.slice(-edge)])).toBeLessThan(0.005);
});

test("the tone for in rises throughout, and the one for out falls", () => {
  const [rising, falling] = ["rise.wav", "fall.wav"].map((name) => pitchesOf(load(name)));
  expect(rising).toEqual([...rising].sort((a, b) => a - b));
  expect(falling).toEqual([...falling].sort((a, b) => b - a));
  expect(Math.min(rising[4] / rising[0], falling[0] / falling[4])).toBeGreaterThan(1.25);
});
