import { Section } from "@/components/base/Card";
import { LogButton } from "@/components/records/LogButton";
import { Screen } from "@/components/screen/Screen";
import { useClose } from "@/hooks/useClose";
import { useQuery } from "@/hooks/useQuery";
import { repository } from "@/services/database/repository";
import { DraftRows } from "./DraftRows";

const TOPICS = ["drafts"];

export function Drafts() {
  const drafts = useQuery(TOPICS, repository.drafts.list);
  useClose(drafts?.length === 0);
  return (
    // A pinned action docks SOS beside it, clear of each row's Discard.
    <Screen testID="drafts" title="Drafts" hasBack footer={<LogButton />}>
      <Section>{drafts && <DraftRows drafts={drafts} />}</Section>
    </Screen>
  );
}
