import { Directory, File, Paths } from 'expo-file-system';

import { createId } from '@/lib/ids';

export interface TemporaryFileWriter {
  append(bytes: Uint8Array): void;
  /** Returns the URI of the complete file. */
  close(): Promise<string>;
}

/**
 * The app's private files. A `path` is relative to the documents directory, which iOS moves on
 * update. A `uri` is absolute and must not be stored.
 */
export interface FileStorage {
  /** Returns null when the file does not exist. */
  getUri(path: string): Promise<string | null>;
  /** Returns the paths of the files directly inside `directory`. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Returns null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Replaces the file in one step, so that an interrupted write leaves no partial file. */
  writeFile(path: string, content: string | Uint8Array): Promise<void>;
  /** Moves a temporary file to `path`. */
  importFile(uri: string, path: string): Promise<void>;
  /** Succeeds when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Returns a multipart body that has the JPEG file at `uri` in the field `photo`. */
  createPhotoForm(uri: string): Promise<FormData>;
  createTemporaryFile(fileName: string): TemporaryFileWriter;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes picked photos, PDFs and exports that are still in the cache directory. */
  clearTemporaryFiles(): Promise<void>;
}

// The rest of the cache directory belongs to the system and to libraries that are still using it.
const USER_CONTENT_PATTERN =
  /^(DocumentPicker|ImageManipulator|ImagePicker|Print)$|\.(pdf|tmp|zip)$/;

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

async function moveToDocuments(source: File, path: string): Promise<void> {
  const destination = getDocumentFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const deviceFileStorage: FileStorage = {
  async getUri(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },

  async listFiles(directory) {
    const parent = new Directory(Paths.document, directory);
    if (!parent.exists) return [];
    return parent
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => `${directory}/${file.name}`);
  },

  readBytes: async (path) => getDocumentFile(path).bytes(),

  readBase64: async (uri) => new File(uri).base64(),

  async readText(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.text() : null;
  },

  async writeFile(path, content) {
    const temporaryFile = new File(Paths.cache, `${createId()}.tmp`);
    try {
      temporaryFile.write(content);
      await moveToDocuments(temporaryFile, path);
    } catch (error) {
      deleteIfPresent(temporaryFile);
      throw error;
    }
  },

  importFile: async (uri, path) => moveToDocuments(new File(uri), path),

  deleteFile: async (path) => deleteIfPresent(getDocumentFile(path)),

  async createPhotoForm(uri) {
    const form = new FormData();
    // React Native streams a part from its URI. The DOM types know only Blob.
    form.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return form;
  },

  createTemporaryFile(fileName) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    return {
      append: (bytes) => file.write(bytes, { append: true }),
      close: async () => file.uri,
    };
  },

  deleteTemporaryFile: async (uri) => deleteIfPresent(new File(uri)),

  async clearTemporaryFiles() {
    for (const entry of Paths.cache.list()) {
      if (USER_CONTENT_PATTERN.test(entry.name)) entry.delete();
    }
  },
};
