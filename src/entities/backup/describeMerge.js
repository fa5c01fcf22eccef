import { countOf, listInWords } from "../text/text";

// What a plan of planMerge will add and replace. It is empty when the plan changes nothing.
export function describeMerge({
  counts,
  hadPlan,
  settings: { noHolds, plan, planEditedAt: _edited, ...otherSettings },
}) {
  const counted = (count, noun, outcome = "") => count > 0 && `${countOf(count, noun)}${outcome}`;
  const additions = [
    counted(counts.addedEpisodes, "episode"),
    counted(counts.addedSessions, "exercise"),
    counted(counts.addedTags, "custom tag"),
  ].filter(Boolean);
  return [
    additions.length > 0 && `Adds ${listInWords(additions)}.`,
    counted(counts.updatedEpisodes, "episode", " will be updated."),
    counted(counts.replacedNotes, "note", " will be replaced."),
    counted(counts.updatedSessions, "exercise", " will be updated."),
    counted(counts.renamedTags, "tag", " will be renamed."),
    counted(counts.archivedTags, "tag", " will be archived."),
    plan && (hadPlan ? "Your plan will be replaced by a later one." : "Your plan will be added."),
    plan === null && "Your plan will be cleared.",
    Object.keys(otherSettings).length > 0 && "Your settings will be replaced.",
    noHolds && "“Skip breath holds” will be turned on.",
  ]
    .filter(Boolean)
    .join(" ");
}
