// A browser scrolls with a finger that drifts, and clicks whatever lies under it when it lifts, even after a hold.
// Given to a view as its ref, this stops both.
export function keepTouch(node) {
  node?.addEventListener("touchstart", (event) => event.preventDefault(), { passive: false });
}
