// A browser scales text through rem, and pinned sizes are in px.
export const useGrowthCap = () => undefined;
