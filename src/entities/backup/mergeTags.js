// Matches a backup's tags of one kind to those that are here: by id, which a rename keeps, and otherwise by name.
import { NAME_LIMIT, nameKey } from "../episode/tag";
import { byId } from "../list";
import { firstCharacters } from "../text/shorten";

// "Boss 2", or the next number that is free.
function numberedName(name, isTaken) {
  for (let number = 2; ; number++) {
    const numbered = `${firstCharacters(name, NAME_LIMIT.most - ` ${number}`.length)} ${number}`;
    if (!isTaken(nameKey(numbered))) return numbered;
  }
}

// Returns `ids`, from each id in the backup to its id here, and the tags to be `added`, `renamed` and `archived`.
export function mergeTags(backedUp, present) {
  const [inBackup, here] = [byId(backedUp), byId(present)];
  const holders = new Map(present.map((tag) => [nameKey(tag.name), tag]));
  const backupKeys = new Set(backedUp.map(({ name }) => nameKey(name)));
  const idsByKey = new Map(backedUp.filter(({ id }) => here.has(id)).map(({ id, name }) => [nameKey(name), id]));
  const [added, renamed] = [[], []];

  // Makes a name available. If a tag on this phone has it, and the backup calls that tag something else, the tag is
  // renamed as in the backup.
  function free(key) {
    const holder = holders.get(key);
    const wanted = inBackup.get(holder?.id)?.name;
    if (wanted === undefined || nameKey(wanted) === key) return;
    holders.delete(key);
    free(nameKey(wanted));
    const isTaken = (other) => holders.has(other) || backupKeys.has(other);
    renamed.push({ ...holder, name: holders.has(nameKey(wanted)) ? numberedName(wanted, isTaken) : wanted });
    holders.set(nameKey(renamed.at(-1).name), renamed.at(-1));
  }

  for (const tag of backedUp) {
    const key = nameKey(tag.name);
    if (idsByKey.has(key)) continue;
    free(key);
    if (!holders.has(key)) added.push(tag);
    idsByKey.set(key, (holders.get(key) ?? tag).id);
  }

  const ids = new Map(backedUp.map(({ id, name }) => [id, here.has(id) ? id : idsByKey.get(nameKey(name))]));
  // Of two with the same name, either is enough to keep the tag on the form.
  const activeIds = new Set(backedUp.filter(({ archived }) => !archived).map(({ id }) => ids.get(id)));
  const matchedIds = new Set(ids.values());
  return {
    ids,
    added: added.map((tag) => ({ ...tag, archived: !activeIds.has(tag.id) })),
    renamed,
    archived: present.filter(({ id, archived }) => !archived && matchedIds.has(id) && !activeIds.has(id)),
  };
}
