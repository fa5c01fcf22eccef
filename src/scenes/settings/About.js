import { Section } from "@/components/base/Card";
import { Disclaimer } from "@/components/records/Disclaimer";
import { Screen } from "@/components/screen/Screen";

export const About = () => (
  <Screen title="Disclaimer and privacy" hasBack>
    <Section>
      <Disclaimer />
    </Section>
  </Screen>
);
