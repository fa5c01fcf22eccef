import { DatabaseFailure } from "@/scenes/launch/DatabaseFailure";
import { Notice } from "@/scenes/launch/Notice";
import { Opening } from "@/scenes/launch/Opening";
import { useDatabase } from "@/stores/database";
import { useSettings } from "@/stores/settings";
import { Tabs } from "./Tabs";

// The screen at the bottom of the stack. It alone waits for the database, so SOS can open over it at any time.
export function Shell() {
  const { status, failure } = useDatabase();
  const isNoticeDue = useSettings((settings) => settings.disclaimerAcknowledged === false);
  if (failure) return <DatabaseFailure reason={failure} />;
  if (isNoticeDue) return <Notice />;
  return status === "ready" ? <Tabs /> : <Opening />;
}
