import { useNavigation } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { Button } from "@/components/base/Button";
import { Problem } from "@/components/base/Problem";
import { Screen } from "@/components/screen/Screen";

function SceneFailure({ resetErrorBoundary }) {
  const { type, index } = useNavigation().getState();
  return (
    <Screen title="Something went wrong" hasBack={type === "stack" && index > 0}>
      <Problem message="Couldn't show this screen. Your episodes haven't been changed." />
      <Button label="Try again" onPress={() => resetErrorBoundary()} />
    </Screen>
  );
}

// A fault stays inside its own screen, so SOS and the other screens go on working.
export const SceneBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={SceneFailure}>{children}</ErrorBoundary>
);
