import { getDocumentAsync } from "expo-document-picker";

// The frame that was last printed, in a browser that never said it had finished.
export const removeTemporaryFiles = () => document.querySelector("iframe")?.remove();

export async function handOverText(name, type, text) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  // Safari starts the download only after this task.
  setTimeout(() => URL.revokeObjectURL(href), 1000);
}

// Opens the print dialog on a frame of its own.
export function handOverPage(_name, srcdoc) {
  const frame = Object.assign(document.createElement("iframe"), {
    srcdoc,
    inert: true,
  });
  frame.style = "position: fixed; width: 50rem; visibility: hidden";
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
      frame.contentWindow.print();
      resolve();
    };
    removeTemporaryFiles();
    document.body.append(frame);
  });
}

export async function readPickedFile(checkSize) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  URL.revokeObjectURL(assets[0].uri);
  checkSize(assets[0].size);
  return assets[0].file.text();
}
