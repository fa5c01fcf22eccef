// A browser has no cache folder, cannot hand a file to a share sheet, and cannot make a PDF. It downloads and prints instead.
import { getDocumentAsync } from "expo-document-picker";
import { readInChunks } from "./readInChunks";

// Some browsers never report that printing has finished, so the frame is remembered for Erase or the next print to remove.
let lastPrintedFrame;

export const removeTemporaryFiles = () => lastPrintedFrame?.remove();

// Nothing temporary outlives the page.
export function removeLeftoverFiles() {}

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

export async function readPickedFile(checks) {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ uri, file }] = assets;
  URL.revokeObjectURL(uri);
  checks.checkSize(file.size);
  return readInChunks((length, offset) => file.slice(offset, offset + length).arrayBuffer(), checks);
}
