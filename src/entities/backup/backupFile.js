// The backup file, which docs/data.md describes. Every later release must read each released format.
import { z } from "zod";
import { TAG_KINDS } from "../episode/tag";
import { Refusal, refuseIf } from "../errors/refusal";
import { preferencesShape } from "../settings";
import { formatCount } from "../text/text";
import { brokenLinksIn, historyIn, newIndex } from "./recordIndex";
import { eachRecord, LISTS, RECORD_SHAPES } from "./records";

const APP = "sage-journal";
const LARGEST_MB = 200;

const NOT_A_BACKUP = "This isn't a Sage backup. Look for a file named like sage-copy-2027-01-31.json.";
const LOOKS_LIKE_A_BACKUP = new RegExp(`^\\s*\\{\\s*"app"\\s*:\\s*"${APP}"`);

// A decoder puts this character in place of bytes that are not UTF-8, so it shows that the encoding was changed.
const UNREADABLE_CHARACTER = "\uFFFD";

// Entry N takes a file of format N + 1 to the next format. It runs before the file is checked, so it trusts nothing.
const UPGRADES = [
  (file) => ({
    ...file,
    reactions: [],
    episodes: file.episodes?.map?.((episode) => ({
      ...episode,
      notesEditedAt: episode?.notes ? episode.updatedAt : null,
      earlierSessionIds: [],
      reactionIds: [],
    })),
  }),
];

const FORMAT = UPGRADES.length + 1;

const toLine = (value) => JSON.stringify(value).replaceAll(UNREADABLE_CHARACTER, "\\ufffd");

// Each record gets a line of its own.
export async function formatBackup(history, madeAt, onProgress) {
  const head = toLine({ app: APP, format: FORMAT, madeAt, settings: history.settings });
  const lines = Object.fromEntries(LISTS.map((list) => [list, []]));
  await eachRecord(history, onProgress, (list, record) => lines[list].push(toLine(record)));
  return `${head.slice(0, -1)},\n${LISTS.map((list) => `"${list}":[\n${lines[list].join(",\n")}\n]`).join(",\n")}}\n`;
}

export const refuseTooLarge = (bytes) =>
  refuseIf(bytes > LARGEST_MB * 1e6 && `This file is over the limit of ${LARGEST_MB} MB. ${NOT_A_BACKUP}`);

// Refuses a video, a PDF or a spreadsheet from its first characters. Another program may have reordered a backup's
// keys, so the start of any JSON object passes. `\s` also matches a byte-order mark.
export const refuseOtherKinds = (start) => refuseIf(!/^\s*($|\{\s*($|"))/.test(start) && NOT_A_BACKUP);

const OUTLINE = z.object({
  settings: preferencesShape(),
  ...Object.fromEntries(LISTS.map((list) => [list, z.custom(Array.isArray, "is not a list")])),
});

function refuseAt(place, fault) {
  throw new Refusal(`This backup was changed or damaged. Try the original file.\nIn ${place}: ${fault}.`);
}

function checked(shape, value, place) {
  const { data, error } = shape.safeParse(value);
  if (error) refuseAt(place, [error.issues[0].path.join("."), error.issues[0].message].filter(Boolean).join(": "));
  return data;
}

const ANY_ISO_TIME = z.datetimeRegex({ offset: true });

// Another program may have written the times with an offset, or without their milliseconds.
function withTimesInUtc(record) {
  const times = Object.entries({ ...record }).filter(
    ([field, value]) => field.endsWith("At") && ANY_ISO_TIME.test(value),
  );
  return { ...record, ...Object.fromEntries(times.map(([field, text]) => [field, new Date(text).toJSON() ?? text])) };
}

function parseJson(text) {
  refuseIf(text.trim() === "" && "This file is empty.");
  try {
    return JSON.parse(text);
  } catch {
    refuseIf(LOOKS_LIKE_A_BACKUP.test(text) && "This backup is cut off or damaged. Try the original file.");
    throw new Refusal(NOT_A_BACKUP);
  }
}

function inPresentFormat(file) {
  refuseIf(file.format > FORMAT && "This backup is from a newer version of Sage. Update the app to restore it.");
  if (!Number.isInteger(file.format) || file.format < 1) refuseAt("its first line", "the format is not known");
  return UPGRADES.slice(file.format - 1).reduce((older, upgrade) => upgrade(older), file);
}

// Checks the whole file, and resolves to its history.
export async function parseBackup(fileText, onProgress) {
  const text = fileText.replace(/^\uFEFF/, "");
  const file = parseJson(text);
  refuseIf(file?.app !== APP && NOT_A_BACKUP);
  const outline = checked(OUTLINE, inPresentFormat(file), "the file");
  if (text.includes(UNREADABLE_CHARACTER)) refuseAt("the file", "the text is no longer in UTF-8");

  const index = newIndex();
  await eachRecord(outline, onProgress, (list, unchecked, position) => {
    const place = `${TAG_KINDS[list]?.singular ?? list.slice(0, -1)} ${formatCount(position + 1)}`;
    const shape = RECORD_SHAPES[list];
    const record = shape.safeParse(unchecked).data ?? checked(shape, withTimesInUtc(unchecked), place);
    if (index[list].has(record.id)) refuseAt(place, "its id is used twice");
    const [broken] = list === "episodes" ? brokenLinksIn(record, index) : [];
    if (broken) refuseAt(place, `it names one of the ${broken.list} that is not in the file`);
    index[list].set(record.id, record);
  });
  return historyIn(index, outline.settings);
}
