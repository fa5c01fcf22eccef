// The file that "Save a copy" writes. docs/data.md describes it. Every later release must read each released format.
import { z } from "zod";
import { NOTES_LIMIT, TIMINGS } from "./episode";
import { MAX_LEVEL, MIN_LEVEL } from "./intensity";
import { Refusal, refuseIf } from "./refusal";
import { preferencesShape } from "./settings";
import { KINDS, nameProblem, TAG_KINDS, tagIdsIn } from "./tag";
import { findTechnique } from "./technique";
import { formatCount, lengthOf } from "./text";

const APP = "sage-journal";
const FORMAT = 1;
const LARGEST_MB = 200;
const LISTS = [...KINDS, "sessions", "episodes"];
const ROWS_AT_A_TIME = 500;

const NOT_A_COPY = "This file is not a copy that this app saved.";
const LOOKS_LIKE_A_COPY = new RegExp(`^\\s*\\{\\s*"app"\\s*:\\s*"${APP}"`);

// A file that another program has saved in another encoding is read with this in the place of each accent.
const UNREADABLE_CHARACTER = "\uFFFD";

// `history` is `{ settings, triggers, strategies, signs, sessions, episodes }`. Each row gets a line.
// Both this and `parseCopy` await `onProgress(fraction)` between batches, so that the app can go on answering.
export async function formatCopy(history, madeAt, onProgress) {
  const head = JSON.stringify({ app: APP, format: FORMAT, madeAt, settings: history.settings });
  const lines = Object.fromEntries(LISTS.map((list) => [list, []]));
  const toLine = (row) => JSON.stringify(row).replaceAll(UNREADABLE_CHARACTER, "\\ufffd");
  await eachRow(history, onProgress, (list, row) => lines[list].push(toLine(row)));
  return `${head.slice(0, -1)},\n${LISTS.map((list) => `"${list}":[\n${lines[list].join(",\n")}\n]`).join(",\n")}}\n`;
}

async function eachRow(history, onProgress, visit) {
  const total = LISTS.reduce((sum, list) => sum + history[list].length, 0);
  let done = 0;
  for (const list of LISTS) {
    for (const [index, row] of history[list].entries()) {
      visit(list, row, index);
      if (++done % ROWS_AT_A_TIME === 0) await onProgress(done / total);
    }
  }
}

export const refuseTooLarge = (bytes) =>
  refuseIf(bytes > LARGEST_MB * 1e6 && `This file is over the limit of ${LARGEST_MB} MB, so it is not a copy.`);

const id = z.string().regex(/^[\w .-]{1,64}$/, "is not an id");
const instant = z.string().datetime({ precision: 3, message: "is not a date and time" });
const offset = z.number().int().min(-960).max(960);
const level = z.number().int().min(MIN_LEVEL).max(MAX_LEVEL);
const techniqueId = z.string().refine(findTechnique, "is not a technique of this app");
const use = z.enum(["used", "helped"]);

const tag = z.object({
  id,
  name: z.string().refine((name) => !nameProblem(name, [], "triggers"), "is empty or too long"),
  isPreset: z.boolean(),
  archived: z.boolean(),
});

const ROWS = {
  ...Object.fromEntries(KINDS.map((kind) => [kind, tag])),
  sessions: z
    .object({
      id,
      techniqueId,
      startedAt: instant,
      utcOffsetMinutes: offset,
      endedAt: instant.nullable(),
      completed: z.boolean(),
      feelingAfter: level.nullable(),
    })
    .refine(({ startedAt, endedAt }) => !(endedAt < startedAt), "ends before it starts"),
  episodes: z.object({
    id,
    occurredAt: instant,
    utcOffsetMinutes: offset,
    loggedAt: instant,
    createdAt: instant,
    updatedAt: instant,
    timing: z.enum(Object.keys(TIMINGS)),
    intensity: level,
    notes: z
      .string()
      .refine((notes) => lengthOf(notes) <= NOTES_LIMIT.most, "are too long")
      .nullable(),
    exerciseSessionId: id.nullable(),
    triggerIds: z.array(id),
    signIds: z.array(id),
    techniques: z.record(techniqueId, use),
    strategies: z.record(id, use),
  }),
};

const OUTLINE = z.object({
  madeAt: instant,
  settings: preferencesShape(),
  ...Object.fromEntries(LISTS.map((list) => [list, z.custom(Array.isArray, "is not a list")])),
});

function refuseAt(place, fault) {
  throw new Refusal(`This copy is not valid. In ${place}: ${fault}.`);
}

function checked(shape, value, place) {
  const { data, error } = shape.safeParse(value);
  if (error) refuseAt(place, [error.issues[0].path.join("."), error.issues[0].message].filter(Boolean).join(": "));
  return data;
}

function parseJson(text) {
  refuseIf(text.trim() === "" && "This file is empty.");
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal(LOOKS_LIKE_A_COPY.test(text) ? "This copy is cut off or damaged. Try another one." : NOT_A_COPY);
  }
}

// What an episode points to, as `[list, id]`.
const referencesIn = (episode) => [
  ...KINDS.flatMap((kind) => tagIdsIn(episode, kind).map((tagId) => [kind, tagId])),
  ...(episode.exerciseSessionId ? [["sessions", episode.exerciseSessionId]] : []),
];

// Checks the whole file, and resolves to its history and `madeAt`.
export async function parseCopy(fileText, onProgress) {
  const text = fileText.replace(/^\uFEFF/, "");
  const file = parseJson(text);
  refuseIf(file?.app !== APP && NOT_A_COPY);
  refuseIf(file.format > FORMAT && "This copy was saved by a newer version of the app. Update the app to restore it.");
  if (file.format !== FORMAT) refuseAt("its first line", "the format is not known");
  refuseIf(text.includes(UNREADABLE_CHARACTER) && "This copy is no longer in UTF-8, so some letters would be lost.");

  const outline = checked(OUTLINE, file, "its outline");
  const rows = Object.fromEntries(LISTS.map((list) => [list, new Map()]));
  await eachRow(outline, onProgress, (list, unchecked, index) => {
    const place = `${TAG_KINDS[list]?.noun ?? list.slice(0, -1)} ${formatCount(index + 1)}`;
    const row = checked(ROWS[list], unchecked, place);
    if (rows[list].has(row.id)) refuseAt(place, "its id is used twice");
    const missing = list === "episodes" && referencesIn(row).find(([other, otherId]) => !rows[other].has(otherId));
    if (missing) refuseAt(place, `it names one of the ${missing[0]} that is not in the file`);
    rows[list].set(row.id, row);
  });
  return { ...outline, ...Object.fromEntries(LISTS.map((list) => [list, [...rows[list].values()]])) };
}
