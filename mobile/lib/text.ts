// Skips single spaces, because replacing each one would dominate the indexing of long texts.
const IRREGULAR_SPACE_PATTERN = /\s{2,}|[^\S ]/g;

/** Formats "1 hour" or "2.5 hours". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats "a", "a and b" or "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Removes letter case, accents and repeated spaces, so that typed text compares as people expect. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .replace(IRREGULAR_SPACE_PATTERN, ' ')
    .trim();
}
