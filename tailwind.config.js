const { themes } = require("./src/styles/palette");

const inEach = (names, valueOf) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
const textSize = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

module.exports = {
  content: ["./App.js", "./src/**/*.js"],
  presets: [require("nativewind/preset")],
  plugins: [
    // What a browser may leave out of layout and painting. Phones do that by themselves.
    ({ addUtilities }) =>
      addUtilities({
        ".covered": { "content-visibility": "hidden" },
        ".skipped-off-screen": { "content-visibility": "auto", "contain-intrinsic-height": "auto 400px" },
      }),
  ],
  darkMode: "class",
  theme: {
    colors: { transparent: "transparent", ...inEach(Object.keys(themes.light), (role) => `var(--${role})`) },
    // Type is in rem and space in px, so a browser's large text behaves as a phone's does.
    fontSize: {
      small: textSize(14, 20),
      compact: textSize(16, 20),
      body: textSize(17, 24),
      lead: textSize(20, 26),
      title: textSize(26, 32),
      // Titles that never scroll away stay as they are, or a small phone would have no room for the page.
      cue: ["32px", "40px"],
      header: ["24px", "30px"],
      pinned: ["17px", "24px"],
      badge: ["12px", "17px"],
      caption: ["14px", "20px"],
    },
    spacing: inEach(
      [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 10, 11, 12, 13, 14, 16, 18, 24, 32, 60],
      (step) => `${step * 4}px`,
    ),
    borderRadius: {
      tick: "4px",
      mark: "6px",
      leaf: "13px",
      control: "16px",
      card: "20px",
      sheet: "28px",
      full: "9999px",
    },
    extend: { maxWidth: { page: "560px" } },
  },
};
