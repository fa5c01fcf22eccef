// Files that the user takes away or brings. None stays in the app's folders for longer than it is needed.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const OUTGOING = "Outgoing";
// expo-print writes here.
const PRINTED = "Print";

// In points. iOS ignores the page's own margins, and Android these.
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

// Also for what a killed app has left.
export function removeTemporaryFiles() {
  for (const name of [OUTGOING, PRINTED]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

async function share(name, mimeType, fill) {
  try {
    const folder = new Directory(Paths.cache, OUTGOING);
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    await fill(file);
    await shareAsync(file.uri, { mimeType });
  } finally {
    removeTemporaryFiles();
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
  const file = new File(assets[0].uri);
  try {
    checkSize(assets[0].size);
    return await file.text();
  } finally {
    // iOS always hands over a copy. Android points to the user's own file.
    if (Platform.OS === "ios") file.delete();
  }
}
