// On iOS the voice obeys the silent switch by itself, through the app's audio session. A browser cannot tell.
export const createSilenceGate = () => ({ pass: (say) => say(), close() {}, release() {} });
