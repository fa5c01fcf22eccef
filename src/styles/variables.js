export { vars } from "nativewind";
