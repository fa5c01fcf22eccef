import { Button } from "@/components/base/Button";
import { confirm } from "@/stores/dialog";

const QUESTION = {
  title: "Delete this episode?",
  message: "Its note and any exercises logged with it will go too. This can't be undone.",
  confirmLabel: "Delete",
};

export const DeleteEpisodeButton = ({ onConfirm }) => (
  <Button label="Delete" variant="caution" onPress={async () => (await confirm(QUESTION)) && onConfirm()} />
);
