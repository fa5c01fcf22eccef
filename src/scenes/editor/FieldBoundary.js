import { ErrorBoundary } from "react-error-boundary";
import { Button } from "@/components/Button";
import { Section } from "@/components/Card";
import { Problem } from "@/components/Problem";

const FieldFailure = ({ resetErrorBoundary }) => (
  <Section>
    <Problem message="This part could not be shown. What you entered is still here." />
    <Button label="Try again" variant="outline" onPress={() => resetErrorBoundary()} />
  </Section>
);

// A fault stays inside its field, so it cannot take an unsaved form with it.
export const FieldBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={FieldFailure}>{children}</ErrorBoundary>
);
