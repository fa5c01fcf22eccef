export { retryOpening as retry } from "@/stores/database";
