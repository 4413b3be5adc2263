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

export function countMatchedTerms(text: string, terms: readonly string[]): number {
  const normalizedText = normalizeSearchText(text);
  return terms.filter((term) => countMatches(normalizedText, term, 1) > 0).length;
}

/** Returns, as plain text, the first sentence of `markdown` that has the most `terms`. */
export function findExcerpt(markdown: string, terms: readonly string[]): string {
  const sentences = splitSentences(markdown);
  const matchCounts = sentences.map((sentence) => countMatchedTerms(sentence, terms));
  return sentences[matchCounts.indexOf(Math.max(...matchCounts))] ?? '';
}
