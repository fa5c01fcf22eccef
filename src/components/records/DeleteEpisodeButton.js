import { Button } from "@/components/base/Button";
import { confirm } from "@/stores/dialog";

const QUESTION = { title: "Delete this episode?", message: "This cannot be undone.", confirmLabel: "Delete" };

export const DeleteEpisodeButton = ({ onConfirm }) => (
  <Button label="Delete" variant="caution" onPress={async () => (await confirm(QUESTION)) && onConfirm()} />
);
