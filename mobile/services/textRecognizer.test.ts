import { extractTextFromImage } from 'expo-text-extractor';

import { deviceTextRecognizer } from './textRecognizer';

jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

test.each([
  ['lines, as on iOS', ['Aqua, Cetearyl', 'Alcohol,', 'Parfum']],
  ['blocks, as on Android', ['Aqua, Cetearyl\nAlcohol,', 'Parfum']],
])('joins %s into one text', async (_, fragments) => {
  jest.mocked(extractTextFromImage).mockResolvedValue(fragments);

  const text = await deviceTextRecognizer.recognizeText('file:///cache/label.jpg');

  expect(extractTextFromImage).toHaveBeenLastCalledWith('file:///cache/label.jpg');
  expect(text).toBe('Aqua, Cetearyl\nAlcohol,\nParfum');
});

test('returns an empty string for a photo without text', async () => {
  jest.mocked(extractTextFromImage).mockResolvedValue([]);

  expect(await deviceTextRecognizer.recognizeText('file:///cache/blank.jpg')).toBe('');
});
