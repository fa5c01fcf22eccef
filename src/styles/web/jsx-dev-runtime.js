import * as runtime from "react/jsx-dev-runtime";
import { withClasses } from "./withClasses";

export const { Fragment } = runtime;
export const jsxDEV = withClasses(runtime.jsxDEV);
