// Watches React's commits through the hook that its DevTools use. Import this before the renderer.
const PERFORMED_WORK = 1;

let commits = null;

// The highest components that rendered in this commit. React shares a subtree that it did not enter with the last one.
function rootsOfWork(fiber) {
  if (fiber.flags & PERFORMED_WORK) return [fiber.type.name ?? fiber.type.displayName];
  const roots = [];
  if (fiber.child === fiber.alternate?.child) return roots;
  for (let child = fiber.child; child; child = child.sibling) roots.push(...rootsOfWork(child));
  return roots;
}

globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberRoot: (_id, root) => commits?.push({ roots: rootsOfWork(root.current) }),
};

export async function rendersDuring(task) {
  const seen = (commits = []);
  await task();
  commits = null;
  return seen;
}
