// Hands React Native's styles to Yoga, the engine that lays them out on a phone.
import { loadYoga } from "yoga-layout/load";

let Yoga;
let config;
let setters;

const EDGES = ["", "Left", "Top", "Right", "Bottom", "Start", "End", "Horizontal", "Vertical"];
const LENGTHS = ["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight", "aspectRatio"];
const FLEXES = ["flex", "flexGrow", "flexShrink", "flexBasis"];
const KEYWORDS = {
  alignContent: "ALIGN",
  alignItems: "ALIGN",
  alignSelf: "ALIGN",
  display: "DISPLAY",
  flexDirection: "FLEX_DIRECTION",
  flexWrap: "WRAP",
  justifyContent: "JUSTIFY",
  overflow: "OVERFLOW",
  position: "POSITION_TYPE",
};

const constant = (kind, name) => Yoga[`${kind}_${name.replace("nowrap", "no-wrap").replace("-", "_").toUpperCase()}`];
const setterOf = (name) => `set${name[0].toUpperCase()}${name.slice(1)}`;

function makeSetters() {
  const all = {};
  for (const name of [...LENGTHS, ...FLEXES]) all[name] = (node, value) => node[setterOf(name)](value);
  for (const [name, kind] of Object.entries(KEYWORDS)) {
    const setter = setterOf(name === "position" ? "positionType" : name);
    all[name] = (node, value) => node[setter](constant(kind, value));
  }
  for (const side of EDGES) {
    const edge = constant("EDGE", side || "all");
    all[`margin${side}`] = (node, value) => node.setMargin(edge, value);
    all[`padding${side}`] = (node, value) => node.setPadding(edge, value);
    all[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
    all[side.toLowerCase() || "inset"] = (node, value) => node.setPosition(edge, value);
  }
  for (const [name, gutter] of Object.entries({ gap: "all", rowGap: "row", columnGap: "column" })) {
    all[name] = (node, value) => node.setGap(constant("GUTTER", gutter), value);
  }
  return all;
}

export async function startYoga() {
  Yoga = await loadYoga();
  config = Yoga.Config.create();
  // React Native keeps Yoga's old departures from CSS.
  config.setErrata(Yoga.ERRATA_ALL);
  config.setPointScaleFactor(2);
  setters = makeSetters();
}

export function createNode(style) {
  const node = Yoga.Node.create(config);
  for (const name in style) if (style[name] !== undefined && style[name] !== null) setters[name]?.(node, style[name]);
  return node;
}

export const sidePaddingOf = (node) =>
  node.getComputedPadding(Yoga.EDGE_LEFT) + node.getComputedPadding(Yoga.EDGE_RIGHT);
