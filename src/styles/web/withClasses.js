// On web a class name only has to reach the page, which React Native Web does for a style marked `$$css`.
// NativeWind does the same, but with one more component around each view, and runs all of React Native Web at launch.
const STYLE_PROPS = { className: "style", contentContainerClassName: "contentContainerStyle" };

// The app's own components are plain functions, and pass their `className` on themselves.
const isLibraryView = (type) => typeof type === "object";

export const withClasses =
  (jsx) =>
  (type, props, ...rest) => {
    if (!isLibraryView(type)) return jsx(type, props, ...rest);
    const styled = { ...props };
    for (const [source, target] of Object.entries(STYLE_PROPS)) {
      if (props[source]) styled[target] = [{ $$css: true, [props[source]]: props[source] }, props[target]];
      delete styled[source];
    }
    return jsx(type, styled, ...rest);
  };
