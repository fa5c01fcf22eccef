import { ROW_CHARACTERS } from "@/components/records/EpisodeRow";
import { chosenTags } from "@/entities/episode/tag";
import { namesThatFit } from "@/entities/text/text";
import { momentAt } from "@/entities/time/moment";
import { midSentence } from "@/entities/time/timeWords";

// For each row, the rows that look like it, itself included.
function lookalikesIn(rows) {
  const byLook = new Map();
  return rows.map((row) => {
    const look = String([row.intensity, row.title, row.lines]);
    if (!byLook.has(look)) byLook.set(look, []);
    byLook.get(look).push(row);
    return { row, alike: byLook.get(look) };
  });
}

// Gives each draft the `title` and `lines` of its row. A row never shows the note, so drafts that would look alike say
// when they were changed, and those that still would are numbered.
export function describeDrafts(drafts, triggers, nameMoment) {
  const plain = drafts.map((draft) => {
    const names = chosenTags(draft, { triggers }, "triggers").map(({ name }) => name);
    const lines = [draft.moment ? nameMoment(draft.moment) : "No time set", namesThatFit(names, ROW_CHARACTERS)];
    return { ...draft, title: draft.isEdit ? "Unsaved changes" : "Unfinished episode", lines: lines.filter(Boolean) };
  });
  const dated = lookalikesIn(plain).map(({ row, alike }) => {
    if (alike.length === 1 || !row.changedAt) return row;
    const changed = `Changed ${midSentence(nameMoment(momentAt(row.changedAt)))}${row.hasNote ? ", has a note" : ""}`;
    return { ...row, lines: [...row.lines, changed] };
  });
  return lookalikesIn(dated).map(({ row, alike }) =>
    alike.length === 1 ? row : { ...row, title: `${row.title} ${alike.length - alike.indexOf(row)}` },
  );
}
