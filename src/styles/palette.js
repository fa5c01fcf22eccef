// CommonJS, because Tailwind and the app configuration read it too.
const sage = {
  25: "#F6F9F4",
  100: "#E0EBDC",
  200: "#C3D7BF",
  300: "#A2C0A0",
  400: "#7BA07C",
  500: "#5C8561",
  600: "#476C4E",
  700: "#38573F",
  800: "#2B4432",
  900: "#1F3225",
  950: "#111A14",
};

const clay = {
  100: "#F9E8DA",
  200: "#F1C7A6",
  300: "#E5A982",
  400: "#D08A5B",
  600: "#A4552E",
  700: "#80401F",
  800: "#633219",
  900: "#362013",
};

const white = "#FFFFFF";

const shared = {
  onBand: sage[25],
  onBandMuted: sage[200],
  pill: sage[600],
  scrim: "rgba(8, 14, 10, 0.62)",
  night: "#040605",
  onNight: "#859289",
  nightFill: "#1B251E",
};

const themes = {
  light: {
    ...shared,
    page: sage[25],
    card: white,
    sheet: sage[25],
    line: "#D2DFCE",
    outline: "#748C77",
    ink: "#1A291F",
    muted: "#42564A",
    band: sage[800],
    bar: sage[900],
    action: sage[700],
    onAction: white,
    tint: sage[100],
    warm: clay[600],
    onWarm: white,
    caution: clay[700],
    cautionTint: clay[100],
    guide: sage[400],
    figure: sage[300],
    fadeStart: clay[200],
    fadeEnd: sage[200],
  },
  dark: {
    ...shared,
    page: sage[950],
    card: "#19251D",
    sheet: "#202F25",
    line: "#2E4033",
    outline: "#6F8873",
    ink: "#EAF1E8",
    muted: "#B2C4B3",
    band: sage[900],
    bar: "#263A2C",
    action: sage[300],
    onAction: sage[950],
    tint: "#263F2E",
    warm: clay[300],
    onWarm: clay[900],
    caution: clay[200],
    cautionTint: clay[900],
    guide: sage[500],
    figure: sage[500],
    fadeStart: clay[800],
    fadeEnd: sage[800],
  },
};

// Until the settings say which theme is wanted, the splash screen's ground stays.
themes.launch = { ...themes.dark, page: themes.light.band, band: themes.light.band, outline: sage[400] };

// One colour for each intensity, from sage to clay.
const intensityRamp = [
  sage[300],
  sage[400],
  "#87A072",
  "#9DA46B",
  "#B4A566",
  "#C69B60",
  clay[400],
  "#C47748",
  "#B56539",
  clay[600],
];

module.exports = { themes, intensityRamp };
