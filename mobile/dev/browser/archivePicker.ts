import { getDocumentAsync } from 'expo-document-picker';

import type { ArchivePicker } from '@/services';

export const browserArchivePicker: ArchivePicker = {
  async pickArchive() {
    const result = await getDocumentAsync({ type: 'application/zip', base64: false });
    const file = result.assets?.[0]?.file;
    if (!file) return null;
    return {
      uri: URL.createObjectURL(file),
      byteCount: file.size,
      readBytes: async (offset: number, length: number) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};
