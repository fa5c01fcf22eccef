// Lays out what is in front, and tells the app the sizes that it asks for until they stop changing.
import { act, screen } from "@testing-library/react-native";
import { layOut } from "./boxes";
import { moveTo } from "./phones";

const MOST_PASSES = 6;

function find(views, isWanted) {
  for (const view of views ?? []) {
    const found = view.type && (isWanted(view) ? view : find(view.children, isWanted));
    if (found) return found;
  }
  return null;
}

// A dialog, or else the stack's focused scene. Both fill the window.
function front() {
  const roots = [screen.toJSON()].flat();
  const dialog = find(roots, (view) => view.type === "Modal");
  return dialog?.children[0] ?? find(roots, (view) => view.props.inert === false) ?? roots[0];
}

// A list that is told its size only draws more rows of the same kind.
const isOfList = (box) => Boolean(box.props.getItem ?? box.scroller?.props.getItem);

const listenersIn = (boxes) =>
  boxes.filter((box) => (box.props.onLayout || box.props.onContentSizeChange) && !isOfList(box));

function report({ props, layout, children }) {
  props.onLayout?.({ nativeEvent: { layout } });
  props.onContentSizeChange?.(children[0].width, children[0].height);
}

export async function settleOn(phone) {
  await moveTo(phone);
  let told = "[]";
  for (let pass = 0; pass < MOST_PASSES; pass++) {
    const boxes = layOut(front(), phone);
    const listeners = listenersIn(boxes);
    const sizes = JSON.stringify(listeners.map(({ layout, children }) => [layout, children?.[0]?.layout]));
    if (sizes === told) return boxes;
    told = sizes;
    await act(async () => listeners.forEach(report));
  }
  throw new Error(`The layout never comes to rest on the ${phone.name}.`);
}
