import { del, get, keys, set } from 'idb-keyval';

import type { FileStorage } from '@/services';

async function readBlob(path: string): Promise<Blob> {
  const blob = await get<Blob>(path);
  if (!blob) throw new Error(`File does not exist: path=${path}`);
  return blob;
}

async function readBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(await (await readBlob(path)).arrayBuffer());
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps files in IndexedDB. Temporary files are object URLs, which a reload releases. */
export const browserFileStorage: FileStorage = {
  async getUri(path) {
    const blob = await get<Blob>(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  listFiles: async (directory) =>
    (await keys<string>()).filter((path) => path.startsWith(`${directory}/`)),
  readBytes,
  async readBase64(uri) {
    const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  readText: async (path) => (await get<Blob>(path))?.text() ?? null,
  writeFile: (path, content) => set(path, new Blob([content.slice()])),
  importFile: async (uri, path) => set(path, await fetchBlob(uri)),
  deleteFile: (path) => del(path),
  async createPhotoForm(uri) {
    const form = new FormData();
    form.append('photo', new File([await fetchBlob(uri)], 'photo.jpg', { type: 'image/jpeg' }));
    return form;
  },
  createTemporaryFile() {
    const chunks: BlobPart[] = [];
    return {
      append: (bytes) => void chunks.push(bytes.slice()),
      close: async () => URL.createObjectURL(new Blob(chunks)),
    };
  },
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  clearTemporaryFiles: async () => {},
};
