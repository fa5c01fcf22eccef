import { Card } from "@/components/base/Card";
import { Text } from "@/components/base/Text";

export const Disclaimer = () => (
  <>
    <Card title="This is not therapy, and not crisis care">
      <Text>If you or someone else is in danger, contact your local emergency services now.</Text>
      <Text>
        Sage is a self-help tool. It isn&apos;t meant for severe anger disorders. If anger is causing serious problems,
        see a licensed professional.
      </Text>
    </Card>
    <Card title="What you write stays on this phone">
      <Text>
        Nothing is sent anywhere. If you lose your phone or delete the app, your episodes are lost too. To keep them
        safe, save a backup in Settings.
      </Text>
    </Card>
  </>
);
