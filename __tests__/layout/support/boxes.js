// Lays a rendered tree out, and gives its views as a flat list of boxes in painting order.
import { StyleSheet } from "react-native";
import { piecesOf, wrap } from "./text";
import { createNode, sidePaddingOf } from "./yoga";

const { flatten } = StyleSheet;

const isScroller = (view) => view.type === "RCTScrollView";

// Jest's stand-ins leave out the styles that the real views give themselves and their content.
function styleOf(view, parent) {
  if (view.type === "KeyboardProvider") return { flex: 1 };
  const direction = ({ props }) => ({ flexDirection: props.horizontal ? "row" : "column" });
  if (isScroller(view)) return [{ flexGrow: 1, flexShrink: 1, overflow: "scroll" }, direction(view), view.props.style];
  if (parent && isScroller(parent)) return [direction(parent), parent.props.contentContainerStyle];
  return view.props.style;
}

function textOf({ type, props, children }, fontScale) {
  if (type === "Text") return { pieces: piecesOf({ props, children }, fontScale), lines: props.numberOfLines };
  if (type !== "TextInput") return null;
  const pieces = piecesOf({ props, children: [props.value || props.placeholder || " "] }, fontScale);
  return { pieces, lines: props.multiline ? undefined : 1 };
}

function build(view, parent, fontScale, boxes) {
  const style = flatten(styleOf(view, parent)) ?? {};
  // The tabs that are not shown.
  if (view.props.activityState === 0) return null;
  const { type, props } = view;
  const box = { type, props, style, parent, node: createNode(style), text: textOf(view, fontScale) };
  boxes.push(box);
  if (box.text) {
    box.node.setMeasureFunc((room) => {
      const { width, height } = wrap(box.text.pieces, Number.isNaN(room) ? Infinity : room, box.text.lines);
      return { width: Math.min(Math.ceil(width), Number.isNaN(room) ? Infinity : room), height };
    });
  } else if (!type.startsWith("RNSVG")) {
    box.children = (view.children ?? []).map((child) => build(child, box, fontScale, boxes)).filter(Boolean);
    box.children.forEach((child, index) => box.node.insertChild(child.node, index));
  }
  return box;
}

// `x` and `y` are on the screen, with nothing scrolled. `scroller` is the nearest scrolling view around the box.
export function layOut(tree, { width, height, fontScale }) {
  const boxes = [];
  const root = build({ type: "View", props: {}, children: [tree] }, null, fontScale, boxes);
  root.node.calculateLayout(width, height);
  for (const box of boxes) {
    const { parent } = box;
    const { left, top, width, height } = box.node.getComputedLayout();
    Object.assign(box, { width, height, x: (parent?.x ?? 0) + left, y: (parent?.y ?? 0) + top });
    if (box.text) box.innerWidth = width - sidePaddingOf(box.node);
    box.layout = { x: left, y: top, width, height };
    box.scroller = parent && (isScroller(parent) ? parent : parent.scroller);
  }
  root.node.freeRecursive();
  return boxes;
}
