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
    edge: "rgba(0, 0, 0, 0.22)",
    ink: "#1A291F",
    muted: "#42564A",
    band: sage[800],
    bar: sage[900],
    action: sage[700],
    onAction: white,
    tint: sage[100],
    shade: sage[300],
    warm: clay[600],
    onWarm: white,
    caution: clay[700],
    cautionTint: clay[100],
    guide: sage[400],
    figure: sage[300],
    figureTense: clay[300],
    ember: "#EDA36E",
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
    edge: "rgba(162, 192, 160, 0.3)",
    ink: "#EAF1E8",
    muted: "#B2C4B3",
    band: sage[900],
    bar: "#263A2C",
    action: sage[300],
    onAction: sage[950],
    tint: "#263F2E",
    shade: sage[600],
    warm: clay[300],
    onWarm: clay[900],
    caution: clay[200],
    cautionTint: clay[900],
    guide: sage[500],
    figure: sage[500],
    figureTense: clay[600],
    ember: "#D4501A",
    fadeStart: "#4D130B",
    fadeEnd: sage[800],
  },
};

// Until the settings say which theme is wanted, the splash screen's ground stays.
themes.launch = { ...themes.dark, page: themes.light.band, band: themes.light.band, outline: sage[400] };

// One colour for each intensity, from sage to clay.
const intensityRamp = [
  sage[300],
  "#8BAF8B",
  "#96AE7E",
  "#ABB073",
  "#BFB06B",
  "#CFA463",
  "#D8935E",
  "#CB7F4E",
  "#AC5B31",
  "#8F4722",
];

// The colour of a number that stands on its intensity's colour.
const onIntensity = (level) => (level >= 9 ? white : themes.light.ink);

module.exports = { themes, intensityRamp, onIntensity };
