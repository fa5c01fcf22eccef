import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";

export const Disclaimer = () => (
  <>
    <Card title="This is not therapy, and not crisis care">
      <Text>If you or someone else is in danger, contact your local emergency services now.</Text>
      <Text>
        This app is a self-help tool, and is not meant for severe anger disorders. If anger is causing serious problems,
        see a licensed professional.
      </Text>
    </Card>
    <Card title="What you write stays on this phone">
      <Text>
        Nothing is sent anywhere, or backed up. If you lose the phone or delete the app, your logs are lost too, unless
        you have saved a copy from Settings.
      </Text>
    </Card>
  </>
);
