// Resolves after a turn of the event loop, in which waiting taps are handled.
export const nextTask = () => new Promise((resolve) => setTimeout(resolve));
