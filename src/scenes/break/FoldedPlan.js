import { useEffect, useState } from "react";
import { View } from "react-native";
import { LinkRow, RowCard } from "@/components/base/Rows";
import { TapGuard } from "@/components/base/TapGuard";
import { NoteText } from "@/components/records/NoteText";
import { Revealed } from "@/components/screen/Revealed";
import { watchBackground } from "@/services/presence";
import { useSettings } from "@/stores/settings";

// The other person may be looking at the screen, so no stray tap unfolds the plan, and locking the phone folds it.
export function FoldedPlan() {
  const plan = useSettings((settings) => settings.plan);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => watchBackground(() => setIsOpen(false)), []);
  if (!plan) return null;
  return (
    <RowCard>
      <Revealed when={isOpen} shouldKeepTop>
        <TapGuard stops="lateTaps" isExempt={isOpen}>
          <LinkRow
            testID="show-plan"
            label="My plan"
            value={isOpen ? "Hide" : "Show"}
            isExpanded={isOpen}
            shouldGuardNextTap
            onPress={() => setIsOpen(!isOpen)}
          />
        </TapGuard>
        {isOpen && (
          <View className="pb-3">
            <NoteText>{plan}</NoteText>
          </View>
        )}
      </Revealed>
    </RowCard>
  );
}
