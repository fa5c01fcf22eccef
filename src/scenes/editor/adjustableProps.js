// No numeric range here: TalkBack would turn it into a percentage.
export const adjustableProps = (_level, stepBy) => ({
  accessibilityRole: "adjustable",
  accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
  onAccessibilityAction: (event) => stepBy(event.nativeEvent.actionName === "increment" ? 1 : -1),
});
