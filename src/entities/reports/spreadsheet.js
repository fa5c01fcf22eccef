import { unparse } from "papaparse";
import { TIMINGS } from "../episode/episode";
import { chosenTags, usesIn } from "../episode/tag";
import { findTechnique } from "../exercise/technique";
import { dayOf, timeOfDay } from "../time/moment";

// The library's own test misses a text that has a line break in it, or a space before it.
const STARTS_LIKE_A_FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

// Tells Excel that the file is UTF-8.
const BYTE_ORDER_MARK = "\uFEFF";

const namesOf = (items) => items.map(({ name }) => name).join(" | ");

function zoneOf({ offset }) {
  const hours = new Date(Math.abs(offset) * 60_000).toISOString().slice(11, 16);
  return `UTC${offset < 0 ? "-" : "+"}${hours}`;
}

const COLUMNS = {
  Date: ({ moment }) => dayOf(moment),
  Time: ({ moment }) => timeOfDay(moment),
  Zone: ({ moment }) => zoneOf(moment),
  Intensity: ({ intensity }) => intensity,
  Timing: ({ timing }) => TIMINGS[timing].name,
  Triggers: (episode, tags) => namesOf(chosenTags(episode, tags, "triggers")),
  "Early signs": (episode, tags) => namesOf(chosenTags(episode, tags, "signs")),
  Used: (episode, tags) => namesOf(usesIn(episode, tags)),
  Helped: (episode, tags) => namesOf(usesIn(episode, tags).filter(({ use }) => use === "helped")),
  "Linked exercise": ({ sessions }) => findTechnique(sessions.at(-1)?.techniqueId)?.name,
  "Feeling after": ({ sessions }) => sessions.at(-1)?.feelingAfter,
  Notes: ({ notes }) => notes,
  Reactions: (episode, tags) => namesOf(chosenTags(episode, tags, "reactions")),
};

// One episode a row. Where the decimal mark is a comma, Excel expects semicolons between the cells.
// Every cell is quoted, because LibreOffice splits at commas, semicolons and tabs alike.
export function formatSpreadsheet(episodes, tags, decimalSeparator) {
  const data = episodes.map((episode) => Object.values(COLUMNS).map((cellOf) => cellOf(episode, tags) ?? ""));
  const options = {
    delimiter: decimalSeparator === "," ? ";" : ",",
    quotes: true,
    escapeFormulae: STARTS_LIKE_A_FORMULA,
  };
  return BYTE_ORDER_MARK + unparse({ fields: Object.keys(COLUMNS), data }, options);
}
