import { getDocumentAsync } from "expo-document-picker";

// It stays in a browser that never says it has finished. A frame that is still loading is in use, and is not this one.
let lastPrintedFrame;

export const removeTemporaryFiles = () => lastPrintedFrame?.remove();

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
      removeTemporaryFiles();
      lastPrintedFrame = frame;
      frame.contentWindow.addEventListener("afterprint", () => setTimeout(() => frame.remove()));
      frame.contentWindow.print();
      resolve();
    };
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
