import type { Services } from '@/services';

/** The limit of `POST /labels/parse`. */
export const MAX_LABEL_TEXT_LENGTH = 20_000;
/** Small print needs more pixels than a journal photo has. */
const RECOGNITION_IMAGE_SIDE = 2560;

/** Returns a message for the user when `text` cannot be sent to the parser. */
export function validateLabelText(text: string): string | undefined {
  if (text.trim() === '') return 'Add a photo, or type or paste the ingredient list.';
  if (text.length > MAX_LABEL_TEXT_LENGTH) {
    return 'That text is over 20,000 characters. Keep only the ingredient list.';
  }
  return undefined;
}

/** Returns the text in a photo, or an empty string when it has no word. */
export async function readLabelPhoto(
  { fileStorage, imageEditor, textRecognizer }: Services,
  photoUri: string,
): Promise<string> {
  const { uri } = await imageEditor.resizeImage(photoUri, RECOGNITION_IMAGE_SIDE);
  try {
    const text = await textRecognizer.recognizeText(uri);
    return /\p{L}{3}/u.test(text) ? text.trim() : '';
  } finally {
    await fileStorage.deleteTemporaryFile(uri);
  }
}
