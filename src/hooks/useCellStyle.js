import { useWindowDimensions } from "react-native";

// Equal cells in a wrapping row, each at least `width` wide at the usual text size, and wider as text grows.
export const useCellStyle = (width) => ({ flexGrow: 1, flexBasis: width * useWindowDimensions().fontScale });
