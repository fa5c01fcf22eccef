const { themes } = require("./src/styles/palette");
const { lineHeightOf } = require("./src/styles/type");

const inEach = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
const growing = (size) => [`${size / 16}rem`, `${lineHeightOf(size) / 16}rem`];
const pinned = (size) => [`${size}px`, `${lineHeightOf(size)}px`];

module.exports = {
  content: ["./App.js", "./src/**/*.js"],
  presets: [require("nativewind/preset")],
  plugins: [
    // Hides a screen that lies beneath another from the keyboard and from screen readers, and keeps its scroll position.
    // On phones the navigator does that.
    ({ addUtilities }) => addUtilities({ ".covered": { "content-visibility": "hidden" } }),
  ],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...inEach(Object.keys(themes.light), (role) => `var(--${role})`) },
    // Type is in rem and space in px, so a browser's large text behaves as a phone's does.
    fontSize: {
      small: growing(14),
      compact: growing(16),
      body: growing(17),
      question: growing(18),
      lead: growing(20),
      title: growing(26),
      // Titles that never scroll away stay as they are, or a small phone would have no room for the page.
      cue: pinned(32),
      header: pinned(24),
      pinned: pinned(17),
      caption: pinned(14),
    },
    spacing: inEach(
      [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 18, 20, 24, 32, 60],
      (step) => `${step * 4}px`,
    ),
    borderRadius: {
      mark: "6px",
      bar: "9px",
      control: "16px",
      card: "20px",
      chip: "22px",
      sheet: "28px",
      full: "9999px",
    },
    extend: { maxWidth: { page: "560px" } },
  },
};
