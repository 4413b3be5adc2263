import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { contentsByUri, File } from '@/test/expoFileSystemMock';

import { devicePrinter } from './printer';

jest.mock('expo-file-system', () => require('@/test/expoFileSystemMock'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/font.ttf' }) }),
  },
}));

const PAGE = '<html><head></head><body>Hours</body></html>';

async function getPrintOptions() {
  await devicePrinter.createPdf(PAGE, 'Hours.pdf');
  return jest.mocked(printToFileAsync).mock.lastCall![0]!;
}

beforeEach(() => {
  contentsByUri.clear();
  new File('file:///cache/font.ttf').write('font');
  jest.mocked(printToFileAsync).mockImplementation(async () => {
    new File('file:///cache/1234.pdf').write('%PDF');
    return { uri: 'file:///cache/1234.pdf', numberOfPages: 1 };
  });
});

describe('devicePrinter', () => {
  it('replaces an earlier PDF of the same name', async () => {
    new File('file:///cache/Hours.pdf').write('old');
    const uri = await devicePrinter.createPdf(PAGE, 'Hours.pdf');
    expect([uri, await new File(uri).text()]).toEqual(['file:///cache/Hours.pdf', '%PDF']);
  });

  it('prints on US Letter', async () => {
    expect(await getPrintOptions()).toMatchObject({ width: 612, height: 792 });
  });

  it('embeds the fonts', async () => {
    expect((await getPrintOptions()).html).toContain(
      `'Poppins-Regular'; src: url(data:font/ttf;base64,${btoa('font')})`,
    );
  });

  it('sets CSS page margins on Android only', async () => {
    expect((await getPrintOptions()).html!.includes('@page')).toBe(Platform.OS === 'android');
  });
});
