// React Native Web has no Appearance.setColorScheme.
// Gives the chosen theme to the browser's own pickers and scroll bars.
export function applyTheme(choice) {
  document.documentElement.style.colorScheme = choice === "system" ? "" : choice;
}
