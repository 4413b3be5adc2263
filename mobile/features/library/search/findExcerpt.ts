import { normalizeSearchText } from '@/lib/text';

import { countMatches, removeHiddenMarkup } from './searchLibrary';

function splitSentences(markdown: string): string[] {
  return removeHiddenMarkup(markdown)
    .replace(/^[>#|\s-]*(\[ \]|\d+\.)?|[*_]|!?\[|\s*\|$/gm, '')
    .replace(/( *\|)+ */g, ' · ')
    .replace(/([.?!]) (?=[A-Z])/g, '$1\n')
    .split('\n')
    .map((sentence) => sentence.trim());
}

/** Returns the first sentence of `markdown` among those that have the most `terms`, as plain text. */
export function findExcerpt(markdown: string, terms: readonly string[]): string {
  const sentences = splitSentences(markdown);
  const matchCounts = sentences
    .map(normalizeSearchText)
    .map((sentence) => terms.filter((term) => countMatches(sentence, term, 1) > 0).length);
  return sentences[matchCounts.indexOf(Math.max(...matchCounts))] ?? '';
}
