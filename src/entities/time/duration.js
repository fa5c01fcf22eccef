// "4:48"
export const formatClock = (seconds) => `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

// "30 sec", and to the nearest minute from one minute up.
export const formatDuration = (seconds) => (seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`);
