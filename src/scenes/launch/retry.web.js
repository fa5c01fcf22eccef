// In a browser SQLite runs in a worker. Once that has failed to get the file, only a new page can try again.
export const retry = () => window.location.reload();
