export { openDatabase as retryOpening } from "@/stores/database";

export const UNAVAILABLE_ADVICE = "Check that the phone has free space.";
