import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

export interface PickedArchive {
  /** A temporary copy, for `FileStorage.deleteTemporaryFile`. */
  uri: string;
  byteCount: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface ArchivePicker {
  /** Opens the system's file picker for a zip file. Returns null when the user cancels. */
  pickArchive(): Promise<PickedArchive | null>;
}

const ZIP_MIME_TYPES = ['application/zip', 'application/x-zip-compressed'];

export const deviceArchivePicker: ArchivePicker = {
  async pickArchive() {
    const result = await getDocumentAsync({ type: ZIP_MIME_TYPES, copyToCacheDirectory: true });
    const uri = result.assets?.[0]?.uri;
    if (!uri) return null;

    const file = new File(uri);
    return {
      uri,
      byteCount: file.size,
      async readBytes(offset: number, length: number): Promise<Uint8Array> {
        const handle = file.open(FileMode.ReadOnly);
        try {
          handle.offset = offset;
          return handle.readBytes(Math.min(length, file.size - offset));
        } finally {
          handle.close();
        }
      },
    };
  },
};
