import { recognize } from 'tesseract.js';

import type { TextRecognizer } from '@/services';

// `public/tesseract` links to these files in the npm packages, so nothing loads from a CDN.
const ASSET_PATHS = {
  workerPath: '/tesseract/worker.min.js',
  corePath: '/tesseract/tesseract-core-simd-lstm.wasm.js',
  langPath: '/tesseract',
};

export const browserTextRecognizer: TextRecognizer = {
  async recognizeText(uri) {
    const { data } = await recognize(uri, 'eng', ASSET_PATHS);
    return data.text;
  },
};
