import { useNavigation } from "@react-navigation/native";
import { ErrorBoundary } from "react-error-boundary";
import { SceneContext } from "@/hooks/useScene";

function renderFailure(props) {
  const { SceneFailure } = require("./SceneFailure");
  return <SceneFailure {...props} />;
}

// A fault stays inside its own screen, so SOS and the other screens go on working.
export const SceneBoundary = ({ children }) => (
  <SceneContext value={useNavigation()}>
    <ErrorBoundary fallbackRender={renderFailure}>{children}</ErrorBoundary>
  </SceneContext>
);
