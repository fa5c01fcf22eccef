import { Button } from "@/components/base/Button";
import { useTakeBreak } from "@/hooks/useTakeBreak";

export const BreakButton = (props) => (
  <Button
    testID="take-break"
    label="Take a break"
    variant="outline"
    isLarge
    isPinned
    className="min-w-32"
    onPress={useTakeBreak()}
    {...props}
  />
);
