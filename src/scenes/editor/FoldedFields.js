import { useState } from "react";
import { View } from "react-native";
import { LinkRow, RowCard } from "@/components/base/Rows";
import { HelpLink } from "@/components/records/HelpLink";
import { Revealed } from "@/components/screen/Revealed";
import { TAG_KINDS } from "@/entities/episode/tag";
import { namesThatFit } from "@/entities/text/text";
import { useTags } from "@/stores/tags";
import { useQuestion } from "./Question";
import { TagField } from "./TagField";
import { useField, useFormValue } from "./useField";

const SUMMARY_CHARACTERS = 20;

function FoldedTags({ kind, label, entry, children }) {
  const { field, nameField } = TAG_KINDS[kind];
  const [selectedIds] = useField(field);
  const names = useTags(kind).flatMap(({ id, name }) => (selectedIds.includes(id) ? name : []));
  // The row stays open while a name is half typed, because Save will add that name.
  const hasTypedName = useFormValue(({ draft }) => draft[nameField].trim() !== "");
  const [fold, setFold] = useState({ isOpen: hasTypedName, wasTapped: false });
  const isOpen = fold.isOpen || hasTypedName;
  return (
    <Revealed when={fold.wasTapped && isOpen} shouldKeepTop>
      <LinkRow
        testID={`open-${kind}`}
        label={label}
        value={!isOpen && (namesThatFit(names, SUMMARY_CHARACTERS) || "Add")}
        isExpanded={isOpen}
        shouldGuardNextTap
        onPress={() => setFold({ isOpen: hasTypedName || !isOpen, wasTapped: true })}
      />
      {isOpen && (
        <View className="gap-1 pb-3">
          <TagField kind={kind} entry={entry} />
          {children}
        </View>
      )}
    </Revealed>
  );
}

// The optional questions, each one tap away.
export function FoldedFields({ entry }) {
  const [reactionIds] = useField("reactionIds");
  return (
    <RowCard>
      <FoldedTags kind="signs" label="Early signs" entry={entry} />
      <FoldedTags kind="reactions" label={useQuestion("reactions")} entry={entry}>
        {/* Its room is kept, so that it appears in view and nothing has to scroll. */}
        <View className="-mb-2 min-h-11">
          <HelpLink reactionIds={reactionIds} />
        </View>
      </FoldedTags>
    </RowCard>
  );
}
