// Android's pickers, cursors and selection handles take the theme's accent, which is otherwise teal.
const { AndroidConfig, withAndroidColors, withAndroidColorsNight, withAndroidStyles } = require("expo/config-plugins");
const { themes } = require("../src/styles/palette");

const NAME = "colorAccent";

const changing = (change) => (mod) => ({ ...mod, modResults: change(mod.modResults) });

const setColor = (value) => changing((colors) => AndroidConfig.Colors.assignColorValue(colors, { name: NAME, value }));

const pointThemeAtColor = changing((styles) =>
  AndroidConfig.Styles.assignStylesValue(styles, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: NAME,
    value: `@color/${NAME}`,
  }),
);

module.exports = function withAccent(config) {
  const withColors = withAndroidColorsNight(
    withAndroidColors(config, setColor(themes.light.action)),
    setColor(themes.dark.action),
  );
  return withAndroidStyles(withColors, pointThemeAtColor);
};
