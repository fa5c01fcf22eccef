export { openDatabase as retry } from "@/stores/database";
