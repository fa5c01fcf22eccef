// Runs `task` once the next frame is up, unless the function that it returns is called first.
export function afterPaint(task) {
  let timer;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task, 0)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
