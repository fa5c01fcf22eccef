// Writes the player's tones into assets/tones. Run it with `node scripts/makeTones.js`.
const fs = require("node:fs");
const path = require("node:path");

const RATE = 22_050;
const PEAK = 0.3;

// A note glides `from` one pitch `to` another, in Hz. They lie above what a phone's small speaker loses.
const TONES = {
  rise: [{ from: 392, to: 523.25, seconds: 1.6, attack: 0.25 }],
  fall: [{ from: 523.25, to: 349.23, seconds: 2, attack: 0.1 }],
  level: [{ from: 440, to: 440, seconds: 0.45, attack: 0.03 }],
  finish: [392, 493.88, 587.33].map((pitch, index) => ({
    from: pitch,
    to: pitch,
    seconds: 1.5,
    attack: 0.04,
    delay: index * 0.35,
  })),
};

const ease = (fraction) => (1 - Math.cos(Math.PI * fraction)) / 2;

// Swells from silence and dies back to it, so that neither end clicks. A faint octave rounds the sound.
function addNote(samples, { from, to, seconds, attack, delay = 0 }) {
  let phase = 0;
  for (let index = 0; index < seconds * RATE; index++) {
    const time = index / RATE;
    const level = time < attack ? ease(time / attack) : 1 - ease((time - attack) / (seconds - attack));
    phase += (2 * Math.PI * from * (to / from) ** ease(time / seconds)) / RATE;
    samples[Math.round(delay * RATE) + index] += level * (Math.sin(phase) + 0.12 * Math.sin(2 * phase));
  }
}

function render(notes) {
  const samples = new Float64Array(
    Math.ceil(Math.max(...notes.map((note) => note.seconds + (note.delay ?? 0))) * RATE),
  );
  notes.forEach((note) => addNote(samples, note));
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / loudest) * PEAK * 32_767));
}

// 16-bit mono PCM.
function asWav(samples) {
  const header = Buffer.alloc(44);
  header.write("RIFF    WAVEfmt ");
  header.write("data", 36);
  const fields = { 4: 36 + samples.byteLength, 16: 16, 20: 0x10001, 24: RATE, 28: RATE * 2, 32: 0x100002 };
  for (const [offset, value] of Object.entries({ ...fields, 40: samples.byteLength })) {
    header.writeUInt32LE(value, Number(offset));
  }
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, notes] of Object.entries(TONES)) {
  fs.writeFileSync(path.join(__dirname, "../assets/tones", `${name}.wav`), asWav(render(notes)));
}
