// A ref. Without it a browser scrolls with a touch that drifts, and clicks whatever lies under it when it lifts.
export function keepTouch(node) {
  node?.addEventListener("touchstart", (event) => event.preventDefault(), { passive: false });
}
