import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/base/Button";
import { Card, Section } from "@/components/base/Card";
import { Text } from "@/components/base/Text";
import { LengthCounter, lengthWorthShowing, LongTextField } from "@/components/inputs/LongTextField";
import { Screen } from "@/components/screen/Screen";
import { PLAN_LIMIT } from "@/entities/break/plan";
import { excessMessage, lengthOf } from "@/entities/text/text";
import { useClose } from "@/hooks/useClose";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useUntilInView } from "@/hooks/useUntilInView";
import { confirm } from "@/stores/dialog";
import { createPlanForm } from "@/stores/planForm";
import { Suggestions } from "./Suggestions";

const UNSAVED = { title: "Your changes aren't saved", confirmLabel: "Discard them", cancelLabel: "Keep editing" };

const PlanText = ({ form }) => (
  <LongTextField
    testID="plan-text"
    label="My plan"
    placeholder="My first sign is ___. When I notice it, I will ___."
    minHeight={150}
    value={useStore(form, ({ text }) => text)}
    limit={PLAN_LIMIT}
    onChangeText={form.setText}
  />
);

const Counter = ({ form }) => (
  <LengthCounter length={useStore(form, ({ text }) => lengthWorthShowing(text, PLAN_LIMIT))} limit={PLAN_LIMIT} />
);

// The screen stays until the text is stored, or the user has given it up.
function useStoreOnLeaving(form) {
  const untilInView = useUntilInView();
  const [isClosed, setIsClosed] = useState(false);
  useClose(isClosed);
  useLeaveGuard(
    () => !isClosed && !form.isStored(),
    async () => {
      const excess = excessMessage(PLAN_LIMIT, lengthOf(form.getState().text));
      if (!excess) await form.write();
      const message = excess ?? form.getState().autosaveFailure;
      await untilInView();
      if (message && !(await confirm({ ...UNSAVED, message }))) return;
      if (message) form.revert();
      setIsClosed(true);
    },
  );
}

export function Plan({ navigation }) {
  const [form] = useState(createPlanForm);
  useEffect(() => form.start(), [form]);
  useStoreOnLeaving(form);
  return (
    <Screen
      testID="plan"
      title="My plan"
      hasBack
      failure={useStore(form, (state) => state.autosaveFailure)}
      footnote={<Counter form={form} />}
      footer={<Button label="Done" isLarge onPress={() => navigation.goBack()} />}
    >
      <Section title="What will you do next time?" hint="Write it while you're calm. You can read it during a break.">
        <PlanText form={form} />
        <Suggestions form={form} />
        <Card title="Agree on breaks first">
          <Text>
            If you live with others, talk about breaks on a calm day. Agree on how to ask for one, and that you&apos;ll
            come back.
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
