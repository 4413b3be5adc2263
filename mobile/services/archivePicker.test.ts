import { getDocumentAsync } from 'expo-document-picker';

import { File } from '@/test/expoFileSystemMock';

import { deviceArchivePicker } from './archivePicker';

jest.mock('expo-file-system', () => require('@/test/expoFileSystemMock'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

describe('deviceArchivePicker', () => {
  it('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await deviceArchivePicker.pickArchive()).toBeNull();
  });

  it('reads from an offset to the end of the picked file', async () => {
    const uri = 'file:///cache/export.zip';
    new File(uri).write(Uint8Array.of(1, 2, 3, 4));
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [{ uri }] });
    const archive = await deviceArchivePicker.pickArchive();
    expect([...(await archive!.readBytes(2, 10))]).toEqual([3, 4]);
  });
});
