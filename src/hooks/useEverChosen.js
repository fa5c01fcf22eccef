import { useState } from "react";

// Every id that has been among `selectedIds` since the component appeared.
export function useEverChosen(selectedIds) {
  const [ids, setIds] = useState(selectedIds);
  const newIds = selectedIds.filter((id) => !ids.includes(id));
  if (newIds.length > 0) setIds([...ids, ...newIds]);
  return ids;
}
