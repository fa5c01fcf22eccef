import * as runtime from "react/jsx-runtime";
import { withClasses } from "./withClasses";

export const { Fragment } = runtime;
export const jsx = withClasses(runtime.jsx);
export const jsxs = withClasses(runtime.jsxs);
