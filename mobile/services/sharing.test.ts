import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

describe('deviceSharing', () => {
  it.each([
    ['pdf', 'application/pdf', 'com.adobe.pdf'],
    ['zip', 'application/zip', 'public.zip-archive'],
  ] as const)('names the type of a %s for both platforms', async (type, mimeType, UTI) => {
    await deviceSharing.shareFile({ uri: 'file:///cache/file', type, title: 'Title' });
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/file', {
      mimeType,
      UTI,
      dialogTitle: 'Title',
    });
  });
});
