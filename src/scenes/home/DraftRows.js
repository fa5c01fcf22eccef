import { useNavigation } from "@react-navigation/native";
import { useAttempt } from "@/hooks/useAttempt";
import { Routes } from "@/routes";
import { repository } from "@/services/database/repository";
import { useTimeWords } from "@/stores/device";
import { confirm } from "@/stores/dialog";
import { useTags } from "@/stores/tags";
import { describeDrafts } from "./describeDrafts";
import { nameOffer, OfferRow } from "./OfferRow";

function DraftRow({ draft }) {
  const { id, isEdit, lines } = draft;
  const navigation = useNavigation();
  const { attempt, failure } = useAttempt();

  async function discard() {
    const message = `${lines.join(". ")}. ${isEdit ? "Only your unsaved changes will go." : "This can't be undone."}`;
    if (await confirm({ title: "Discard this draft?", message, confirmLabel: "Discard" })) {
      attempt(() => repository.drafts.remove(id));
    }
  }

  return (
    <OfferRow
      testID="draft-row"
      offer={draft}
      icon="pencil"
      failure={failure}
      removal={{ testID: "discard-draft", "aria-label": `Discard: ${nameOffer(draft)}`, icon: "bin", onPress: discard }}
      onOpen={() => navigation.navigate(Routes.editor, { id, isDraftWanted: true, isEdit })}
    />
  );
}

export function DraftRows({ drafts, limit }) {
  const rows = describeDrafts(drafts, useTags("triggers"), useTimeWords().nameMoment);
  return rows.slice(0, limit).map((draft) => <DraftRow key={draft.id} draft={draft} />);
}
