import type { TextRecognizer } from '@/services';

export const browserTextRecognizer: TextRecognizer = {
  recognizeText: () => Promise.reject(new Error('Text recognition is unavailable')),
};
