import { useState } from "react";
import { Button } from "@/components/base/Button";
import { Section } from "@/components/base/Card";
import { RowCard } from "@/components/base/Rows";
import { TapGuard } from "@/components/base/TapGuard";
import { Text } from "@/components/base/Text";
import { Screen } from "@/components/screen/Screen";
import { KINDS, nameProblem, TAG_KINDS } from "@/entities/episode/tag";
import { repository } from "@/services/database/repository";
import { useTags } from "@/stores/tags";
import { NameForm } from "./NameForm";
import { TagRow } from "./TagRow";

const SHOWN_AT_FIRST = 20;

const RowButton = (props) => <Button variant="text" shouldGuardNextTap className="-ml-3 self-start" {...props} />;

function AddRow({ kind, tags, onAdded }) {
  const { singular, noun } = TAG_KINDS[kind];
  const [isOpen, setIsOpen] = useState(false);

  function restoreFor(name) {
    const duplicate = nameProblem(name, tags, kind)?.duplicate;
    const write = () => repository[kind].setArchived(duplicate.id, false).then(onAdded);
    return duplicate?.archived && { label: `Restore “${duplicate.name}”`, write };
  }

  if (!isOpen)
    return <RowButton testID={`add-${singular}`} label={`New ${noun}`} icon="plus" onPress={() => setIsOpen(true)} />;
  return (
    <NameForm
      field={{ testID: `${singular}-name`, label: `Name of the new ${noun}`, placeholder: `New ${noun}` }}
      button={{ testID: `confirm-${singular}`, label: "Add" }}
      write={(name) => repository[kind].add(name).then(onAdded)}
      remedyFor={restoreFor}
      onClose={() => setIsOpen(false)}
    />
  );
}

function TagList({ kind }) {
  const tags = useTags(kind);
  const [isExpanded, setIsExpanded] = useState(false);
  const expand = () => setIsExpanded(true);
  const shown = isExpanded ? tags : tags.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={TAG_KINDS[kind].title}>
      <RowCard>
        {shown.map((tag) => (
          <TagRow key={tag.id} kind={kind} tag={tag} />
        ))}
        {shown.length < tags.length && <RowButton label={`Show all ${tags.length}`} onPress={expand} />}
        <AddRow kind={kind} tags={tags} onAdded={expand} />
      </RowCard>
    </Section>
  );
}

export const Lists = ({ navigation }) => (
  // A pinned action docks SOS beside it, clear of the buttons in the rows.
  <Screen
    testID="lists"
    title="Your lists"
    hasBack
    footer={<Button label="Done" isLarge onPress={() => navigation.goBack()} />}
  >
    <Text tone="muted">Anything you archive is hidden when you log. Past episodes keep it.</Text>
    <TapGuard stops="lateTaps" className="gap-6">
      {KINDS.map((kind) => (
        <TagList key={kind} kind={kind} />
      ))}
    </TapGuard>
  </Screen>
);
