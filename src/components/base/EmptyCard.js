import { Card } from "./Card";
import { Plant } from "./Plant";
import { Text } from "./Text";

// `children` say what to do next.
export const EmptyCard = ({ plant, message, children }) => (
  <Card>
    {plant && <Plant name={plant} />}
    <Text tone="muted" className="text-center">
      {message}
    </Text>
    {children}
  </Card>
);
