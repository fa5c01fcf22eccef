import { View } from "react-native";
import { Problem } from "@/components/base/Problem";
import { LinkRow, RowCard } from "@/components/base/Rows";
import { Hint } from "@/components/base/Text";
import { SummaryRow } from "@/components/records/SummaryRow";
import { Screen } from "@/components/screen/Screen";
import { formatDay } from "@/entities/time/calendar";
import { dayOf } from "@/entities/time/moment";
import { useFileTask, useIsAnyTaskRunning } from "@/hooks/useFileTask";
import { Routes } from "@/routes";
import { EraseRow } from "./EraseRow";
import { exportSpreadsheet } from "./exports";
import { Preferences } from "./Preferences";
import { useLastBackup } from "./useLastBackup";

function SpreadsheetRow() {
  const { run, failure, progress } = useFileTask();
  return (
    <>
      <LinkRow
        testID="export-csv"
        label="Export a spreadsheet"
        value={progress ?? "CSV"}
        aria-busy={progress !== null}
        disabled={progress !== null}
        onPress={() => run(exportSpreadsheet)}
      />
      <Problem message={failure} className="mb-3" />
    </>
  );
}

export function Settings({ navigation }) {
  const lastBackup = useLastBackup();
  // The spreadsheet is handed over only while this page is in view, so the page stays until then.
  const disabled = useIsAnyTaskRunning();
  const leadingTo = (route) => ({ disabled, onPress: () => navigation.navigate(route) });
  return (
    <Screen testID="settings" title="Settings" hasBack isDense>
      <View className="gap-3">
        <Preferences />
        <RowCard>
          <LinkRow testID="open-lists" label="Triggers and other lists" {...leadingTo(Routes.lists)} />
        </RowCard>
        <RowCard>
          <LinkRow
            testID="open-backup"
            label="Back up or restore"
            value={lastBackup ? formatDay(dayOf(lastBackup), "d MMM yyyy") : "No backup yet"}
            {...leadingTo(Routes.backup)}
          />
          <SummaryRow disabled={disabled} />
          <SpreadsheetRow />
        </RowCard>
        <RowCard>
          <LinkRow testID="open-disclaimer" label="Disclaimer and privacy" {...leadingTo(Routes.about)} />
          <EraseRow disabled={disabled} />
        </RowCard>
        <Hint className="px-4">Changes are saved as you make them.</Hint>
      </View>
    </Screen>
  );
}
