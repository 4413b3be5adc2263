import { Asset } from 'expo-asset';

import { textFontAssets } from '@/constants/fonts';
import type { Printer, Sharing } from '@/services';

/** A page cannot create a PDF, so this returns the page that the browser's Print command prints. */
export const browserPrinter: Printer = {
  async createPdf(html) {
    const fontFaces = Object.entries(textFontAssets).map(([family, moduleId]) => {
      const url = new URL(Asset.fromModule(moduleId).uri, location.href);
      return `@font-face { font-family: '${family}'; src: url('${url}'); }`;
    });
    const style = `<style>${fontFaces.join('\n')} @page { size: letter; margin: 36pt; }</style>`;
    const page = new Blob([html.replace('</head>', `${style}</head>`)], { type: 'text/html' });
    return URL.createObjectURL(page);
  },
};

/** Opens a printable page in a new tab, and downloads a zip. */
export const browserSharing: Sharing = {
  async shareFile({ uri, type, title }) {
    const link = document.createElement('a');
    link.href = uri;
    if (type === 'zip') link.download = `${title}.zip`;
    else link.target = '_blank';
    link.click();
  },
};
