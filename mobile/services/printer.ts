import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { textFontAssets } from '@/constants/fonts';

export interface Printer {
  /** Renders `html` to a temporary US Letter PDF with the app's fonts, and returns its URI. */
  createPdf(html: string, fileName: string): Promise<string>;
}

const US_LETTER_POINTS = { width: 612, height: 792 };
const MARGIN_POINTS = 36;

// The print web view cannot read the app's files, so fonts are embedded as data URIs.
async function buildFontFace([family, moduleId]: [string, number]): Promise<string> {
  const asset = await Asset.fromModule(moduleId).downloadAsync();
  const base64 = await new File(asset.localUri ?? asset.uri).base64();
  return `@font-face { font-family: '${family}'; src: url(data:font/ttf;base64,${base64}); }`;
}

export const devicePrinter: Printer = {
  async createPdf(html, fileName) {
    const rules = await Promise.all(Object.entries(textFontAssets).map(buildFontFace));
    // Android takes page margins from CSS, and iOS from the `margins` option.
    if (Platform.OS === 'android') rules.push(`@page { margin: ${MARGIN_POINTS}pt; }`);

    const { uri } = await printToFileAsync({
      ...US_LETTER_POINTS,
      html: html.replace('</head>', `<style>${rules.join('\n')}</style></head>`),
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
      textZoom: 100,
    });

    // The share sheet shows the file's name, and expo-print names it with a UUID.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
