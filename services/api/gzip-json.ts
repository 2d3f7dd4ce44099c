import { Gzip, strToU8 } from 'fflate';

// Compression runs on the JavaScript thread, which is released after each slice to handle input.
const SLICE_BYTES = 64 * 1024;

function concatenateChunks(chunks: Uint8Array[]): ArrayBuffer {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/** Returns an ArrayBuffer, because axios sends the whole underlying buffer of a typed array. */
export async function gzipJson(value: unknown): Promise<ArrayBuffer> {
  const bytes = strToU8(JSON.stringify(value));
  const chunks: Uint8Array[] = [];
  const gzip = new Gzip({ mtime: 0 }, (chunk) => chunks.push(chunk));
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    if (offset > 0) await new Promise((resolve) => setTimeout(resolve));
    gzip.push(bytes.subarray(offset, offset + SLICE_BYTES), offset + SLICE_BYTES >= bytes.length);
  }
  return concatenateChunks(chunks);
}
