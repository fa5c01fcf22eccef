import { nextTask } from "./nextTask";

const CHUNK_BYTES = 512 * 1024;

// Reads a file as UTF-8 text, a chunk at a time, because Android can run out of memory reading a large one whole.
// `readBytes(length, offset)` gives the next bytes, or none at the end. Either check may throw to refuse the file:
// `checkStart(text)` gets the first chunk, and `checkSize(bytes)` the count so far, since a picker may not know the size.
export async function readInChunks(readBytes, { checkStart, checkSize }) {
  const decoder = new TextDecoder();
  const parts = [];
  let size = 0;
  for (;;) {
    const bytes = await readBytes(CHUNK_BYTES, size);
    if (bytes.byteLength === 0) return [...parts, decoder.decode()].join("");
    size += bytes.byteLength;
    checkSize(size);
    parts.push(decoder.decode(bytes, { stream: true }));
    if (parts.length === 1) checkStart(parts[0]);
    // A phone reads on the thread that handles taps, so pause to let SOS through.
    else await nextTask();
  }
}
