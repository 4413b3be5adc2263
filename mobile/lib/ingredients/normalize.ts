/** Returns `text` as lowercase words without accents or punctuation, one space apart. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Returns a lookup key that ignores spacing too: "PEG-100" and "peg100" share one. */
export function buildNameKey(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}
