import { extractTextFromImage } from 'expo-text-extractor';

export interface TextRecognizer {
  /** `uri` must be an upright image, such as `ImageEditor.resizeImage` returns. */
  recognizeText(uri: string): Promise<string>;
}

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeText(uri) {
    const lines = await extractTextFromImage(uri);
    return lines.join('\n');
  },
};
