import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/base/Button";
import { CARD, Section } from "@/components/base/Card";
import { TAG_KINDS } from "@/entities/episode/tag";
import { TagRow } from "./TagRow";

const SHOWN_AT_FIRST = 20;

const HINTS = {
  triggers: "Add your own while logging. An archived one leaves the form, and stays in History.",
  strategies: "What helps you outside the app, such as a walk. Add them while logging.",
  signs: "What you notice as anger builds. Add your own while logging.",
};

export function TagList({ kind, tags }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shown = isExpanded ? tags : tags.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={TAG_KINDS[kind].title} hint={HINTS[kind]}>
      {shown.length > 0 && (
        <View className={`${CARD} px-4`}>
          {shown.map((tag, index) => (
            <TagRow key={tag.id} kind={kind} tag={tag} isFirst={index === 0} />
          ))}
        </View>
      )}
      {shown.length < tags.length && (
        <Button
          label={`Show all ${tags.length}`}
          variant="outline"
          shouldGuardNextTap
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
