// Names what is wrong with a laid-out screen: words that cannot be read, and controls that cannot be used.
import { wrap } from "./text";

// Yoga rounds to whole pixels.
const SLACK = 1;
// No screen is wide enough for the longest name in one piece.
const LONGEST_NAME = 30;
const LEAST_SCROLLING_SHARE = 1 / 3;

const around = (box, isWanted) => box && (isWanted(box) ? box : around(box.parent, isWanted));
const isControl = ({ type, props }) => type === "TextInput" || Boolean(props.onClick && props.accessible);
// "More below" goes as soon as the user scrolls.
const staysPut = ({ scroller, props }) => !scroller && props.testID !== "more-below";
const wordsOf = ({ text }) => text.pieces.map((piece) => piece.text).join("");
const nameOf = ({ props }) => props.accessibilityLabel ?? props["aria-label"];
const quote = (words) => `"${words.slice(0, 40)}"`;

const isWithin = (start, length, from, room) => start >= from - SLACK && start + length <= from + room + SLACK;
const fitsAcross = (box, frame) => isWithin(box.x, box.width, frame.x, frame.width);
export const fitsDown = (box, frame) => isWithin(box.y, box.height, frame.y, frame.height);

// In the safe area, or in content that scrolls there.
function canBeSeen(box, safeArea) {
  if (!box.scroller) return fitsAcross(box, safeArea) && fitsDown(box, safeArea);
  const [content] = box.scroller.children;
  return fitsAcross(box, box.scroller.props.horizontal ? content : safeArea) && fitsDown(box, content);
}

function* textFaults(box, safeArea) {
  const { height, split, isCut } = wrap(box.text.pieces, box.innerWidth + 0.01, box.text.lines);
  const words = quote(wordsOf(box));
  for (const word of split) if (word.length < LONGEST_NAME) yield `split: ${quote(word)}`;
  if (isCut || height > box.height + SLACK) yield `cut short: ${words}`;
  if (!canBeSeen(box, safeArea)) yield `off screen: ${words}`;
  const control = around(box, isControl);
  if (control && !fitsAcross(box, control)) yield `outside its control: ${words}`;
  if (box.text.pieces.some((piece) => piece.isLow)) yield `line too low: ${words}`;
}

// Where the middle of a control is, once it has been scrolled as near to the middle of its scroller as it goes.
function middleOf({ x, y, width, height, scroller }) {
  const middle = { x: x + width / 2, y: y + height / 2 };
  if (!scroller) return middle;
  const wanted = middle.y - scroller.y - scroller.height / 2;
  return { ...middle, y: middle.y - Math.max(0, Math.min(wanted, scroller.children[0].height - scroller.height)) };
}

function* controlFaults(box, controlsAbove, safeArea, leastTarget) {
  const name = quote(nameOf(box));
  // A bar of a gauge or a chart may be narrow, if it is tall.
  const isBar = /^(intensity|feeling|week|lowest|highest)-\d/.test(box.props.testID);
  const [leastWidth, leastHeight] = isBar ? [24, 56] : [leastTarget, leastTarget];
  if (box.width < leastWidth || box.height < leastHeight) yield `small: ${name}, ${box.width} x ${box.height}`;
  if (box.scroller?.props.horizontal) return;

  const { x, y } = middleOf(box);
  const isCovered = controlsAbove.some(
    (other) => staysPut(other) && isWithin(x, 0, other.x, other.width) && isWithin(y, 0, other.y, other.height),
  );
  if (!canBeSeen(box, safeArea) || !isWithin(y, 0, safeArea.y, safeArea.height)) yield `out of reach: ${name}`;
  else if (isCovered) yield `covered: ${name}`;
}

function* scrollerFaults(scroller, boxes, phone) {
  const {
    props,
    height,
    parent,
    children: [content],
  } = scroller;
  const isTooLow = height < Math.min(content.height - SLACK, phone.height * LEAST_SCROLLING_SHARE);
  if (!props.horizontal && isTooLow) yield `no room to scroll: ${height} pt`;
  const cutOff = boxes.find((box) => box.scroller === scroller && box.text && !fitsDown(box, scroller));
  const hasSign = parent.children.some((box) => box.props.testID?.startsWith("more-below"));
  // A list is never told its size here (settle.js), so it cannot know.
  if (cutOff && !hasSign && !props.getItem) yield `no sign of more: ${quote(wordsOf(cutOff))}`;
}

export function faultsIn(boxes, phone, leastTarget = 44) {
  const { top, bottom } = phone.insets;
  const safeArea = { x: 0, y: top, width: phone.width, height: phone.height - top - bottom };
  const controls = boxes.filter((box) => isControl(box) && nameOf(box));
  const faults = [
    ...boxes.filter((box) => box.type === "Text").map((box) => textFaults(box, safeArea)),
    ...controls.map((box, index) => controlFaults(box, controls.slice(index + 1), safeArea, leastTarget)),
    ...boxes.filter((box) => box.type === "RCTScrollView").map((box) => scrollerFaults(box, boxes, phone)),
  ];
  return [...new Set(faults.flatMap((some) => [...some]))];
}

const overlap = (a, b) => a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

// Whether the control or text that starts with `words` is wholly in view with nothing scrolled, and nothing over it.
export function isClearAtRest(boxes, words) {
  const box = boxes.find((other) => (other.type === "Text" ? wordsOf(other) : nameOf(other))?.startsWith(words));
  const floating = boxes.filter((other) => isControl(other) && !other.scroller);
  return fitsDown(box, box.scroller) && !floating.some((other) => overlap(box, other));
}
