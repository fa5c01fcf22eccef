import { useNavigation } from "@react-navigation/native";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { Screen } from "@/components/screen/Screen";

export function SceneFailure({ resetErrorBoundary }) {
  const { type, index } = useNavigation().getState();
  return (
    <Screen title="Something went wrong" hasBack={type === "stack" && index > 0}>
      <Problem message="This screen could not be shown. Your logs have not been changed." />
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </Screen>
  );
}
