// Files that the user takes away or brings. None stays in the app's folders for longer than it is needed.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { logFault } from "./logFault";

const OUTGOING = "Outgoing";
// expo-print writes here.
const PRINTED = "Print";

// In points. iOS ignores the page's own margins, and Android these.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

// On Android the sheet closes before the app that was chosen has had to read the file.
const KEPT_FOR_MS = Platform.OS === "android" ? 5 * 60_000 : 0;

let removal;

// Also for what a killed app has left.
export function removeTemporaryFiles() {
  for (const name of [OUTGOING, PRINTED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

function temporaryFile(name) {
  clearTimeout(removal);
  removeTemporaryFiles();
  const folder = new Directory(Paths.cache, OUTGOING);
  folder.create();
  return new File(folder, name);
}

async function share(name, mimeType, fill) {
  try {
    const file = temporaryFile(name);
    await fill(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    removal = setTimeout(() => Promise.resolve().then(removeTemporaryFiles).catch(logFault), KEPT_FOR_MS);
  }
}

export const handOverText = (name, mimeType, text) => share(name, mimeType, (file) => file.write(text));

export const handOverPage = (name, html) =>
  share(`${name}.pdf`, "application/pdf", async (file) => {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    await new File(uri).move(file);
  });

// Resolves to the text of a file that the user picks, or to null. `checkSize(bytes)` may throw before it is read.
export async function readPickedFile(checkSize) {
  // Any type, since a file's name may have been changed on its way here.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  if (!assets) return null;
  const [{ uri, size }] = assets;
  const file = new File(uri);
  // Android points to the user's own file. iOS always hands over a copy, which goes where a kill cannot leave it.
  if (Platform.OS === "ios") await file.move(temporaryFile("picked"));
  try {
    checkSize(size);
    return await file.text();
  } finally {
    if (Platform.OS === "ios") removeTemporaryFiles();
  }
}
