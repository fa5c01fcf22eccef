// Once SQLite's worker has failed to get the file, only a new page can try again.
export const retryOpening = () => window.location.reload();

export const UNAVAILABLE_ADVICE = "If the app is open in another tab, close that tab first.";
