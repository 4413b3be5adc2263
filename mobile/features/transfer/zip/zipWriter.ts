import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipWriter {
  addText(path: string, text: string): void;
  /** Stores `bytes` without compression, as suits a JPEG. */
  addBytes(path: string, bytes: Uint8Array): void;
  endArchive(): void;
}

/** Passes each entry to `appendBytes` as soon as it is added, and keeps none of it in memory. */
export function createZipWriter(appendBytes: (bytes: Uint8Array) => void): ZipWriter {
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    appendBytes(chunk);
  });

  function addEntry(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    zip.add(entry);
    entry.push(bytes, true);
  }

  return {
    addText: (path, text) => addEntry(new ZipDeflate(path, { level: 1 }), strToU8(text)),
    addBytes: (path, bytes) => addEntry(new ZipPassThrough(path), bytes),
    endArchive: () => zip.end(),
  };
}
