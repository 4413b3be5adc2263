import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  uri: string;
  type: 'pdf' | 'zip';
  title: string;
}

export interface Sharing {
  /** Opens the share sheet. Android can still read the file after the promise resolves. */
  shareFile(file: SharedFile): Promise<void>;
}

const FILE_TYPES = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export const deviceSharing: Sharing = {
  shareFile: ({ uri, type, title }) => shareAsync(uri, { ...FILE_TYPES[type], dialogTitle: title }),
};
