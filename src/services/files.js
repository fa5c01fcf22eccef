// Files that the user takes away or brings. None stays in the app's folders for longer than it is needed.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { getLocales } from "expo-localization";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { Refusal } from "@/entities/errors/refusal";
import { logFault } from "./logFault";
import { readInChunks } from "./readInChunks";

const OUTGOING = "Outgoing";
// expo-print writes here.
const PRINTED = "Print";

// Sizes are in points. These margins are for iOS, which ignores those in the page's CSS. Android does the opposite.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

// Sharing resolves before the file has been read: on Android once an app is chosen, and on iOS while the sheet can
// still be open.
const KEPT_FOR_MS = 5 * 60_000;

let removal;
let hasMadeAFile = false;

export function removeTemporaryFiles() {
  for (const name of [OUTGOING, PRINTED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

// Removes what a killed app left. A file made since the launch may be in use, and its own removal will take the rest.
export function removeLeftoverFiles() {
  if (!hasMadeAFile) removeTemporaryFiles();
}

async function withTemporaryFile(name, task) {
  hasMadeAFile = true;
  clearTimeout(removal);
  try {
    const folder = new Directory(Paths.cache, OUTGOING);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    if (file.exists) file.delete();
    return await task(file);
  } finally {
    removal = setTimeout(() => Promise.resolve().then(removeTemporaryFiles).catch(logFault), KEPT_FOR_MS);
  }
}

const share = (name, mimeType, fill) =>
  withTemporaryFile(name, async (file) => {
    await fill(file);
    await shareAsync(file.uri, { mimeType });
  });

export const handOverText = (name, mimeType, text) => share(name, mimeType, (file) => file.write(text));

export const handOverPage = (name, html) =>
  share(`${name}.pdf`, "application/pdf", async (file) => {
    const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode) ? LETTER : A4;
    // Without `textZoom`, Android prints at the phone's text size.
    const { uri } = await printToFileAsync({ html, ...paper, margins: MARGINS, textZoom: 100 });
    await new File(uri).move(file);
  });

// The library's `stream()` reads through the same handle, but only 1 KB at a time, and leaves it open at the end.
async function readText(file, checks) {
  const handle = file.open(FileMode.ReadOnly);
  return readInChunks((length) => handle.readBytes(length), checks).finally(() => handle.close());
}

const readOwnCopy = (fill, checks) =>
  withTemporaryFile("picked", async (copy) => {
    try {
      await fill(copy);
      return await readText(copy, checks);
    } finally {
      if (copy.exists) copy.delete();
    }
  });

// Resolves to the text of a file that the user picks, or to null. `checks` are those of readInChunks.
export async function readPickedFile(checks) {
  // Any type, since a file's name may have been changed on its way here.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ uri, size }] = assets;
  const file = new File(uri);
  if (Platform.OS === "ios") {
    // iOS has made a copy. It is moved to the folder that a launch clears, in case the app is killed while reading.
    return readOwnCopy((copy) => file.move(copy).then(() => checks.checkSize(size)), checks);
  }
  checks.checkSize(size);
  // Android points to the user's own file. A cloud drive may serve that as a pipe, which a handle cannot read.
  // `file.copy` would leave an empty copy of a pipe, while the older `copyAsync` streams it.
  return readText(file, checks).catch((error) => {
    if (error instanceof Refusal) throw error;
    return readOwnCopy((copy) => copyAsync({ from: uri, to: copy.uri }), checks);
  });
}
