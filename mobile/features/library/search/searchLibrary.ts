import Fuse from 'fuse.js';

import { normalizeSearchText } from '@/lib/text';

import type { LibraryItem } from '../libraryItems';

const MAX_TERM_COUNT = 8;
const MAX_BODY_SCORE = 6;
const TITLE_SCORE = 20;
const MIN_CORRECTED_LENGTH = 5;
const STOP_WORDS = new Set('an and are do does for how in is of on or the to what with'.split(' '));

interface IndexEntry {
  item: LibraryItem;
  names: string;
  body: string;
}

export interface SearchIndex {
  entries: IndexEntry[];
  /** The distinct words of titles and aliases, against which typos are corrected. */
  vocabulary: string[];
}

export interface SearchResult {
  items: LibraryItem[];
  /** The word prefixes that were matched. Empty when the query has no searchable word. */
  terms: string[];
  /** Set when the query matched nothing and its spelling was corrected. */
  correctedQuery?: string;
}

function splitWords(normalizedText: string): string[] {
  return normalizedText.match(/[a-z\d]{2,}/g) ?? [];
}

/** Drops a plural ending, since terms match as prefixes: "allergies" finds "allergy". */
function stemWord(word: string): string {
  return word.length > 3 ? word.replace(/(.{4})ies$|(sh|ch|x)es$|([^siu])s$/, '$1$2$3') : word;
}

/** Counts the words of `normalizedText` that start with `term`, up to `limit`. */
export function countMatches(normalizedText: string, term: string, limit: number): number {
  let count = 0;
  let offset = normalizedText.indexOf(term);
  while (offset >= 0) {
    const previousCharacter = normalizedText.charAt(offset - 1);
    if (previousCharacter < 'a' || previousCharacter > 'z') count += 1;
    if (count === limit) break;
    offset = normalizedText.indexOf(term, offset + term.length);
  }
  return count;
}

/** Returns 0 unless every term matches. */
function scoreEntry({ names, body }: IndexEntry, terms: readonly string[]): number {
  let score = 0;
  for (const term of terms) {
    const termScore =
      countMatches(names, term, 1) * TITLE_SCORE || countMatches(body, term, MAX_BODY_SCORE);
    if (termScore === 0) return 0;
    score += termScore;
  }
  return score;
}

function findItems({ entries }: SearchIndex, words: readonly string[]): SearchResult {
  const terms = words.map(stemWord);
  const items = entries
    .map((entry) => ({ item: entry.item, score: scoreEntry(entry, terms) }))
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score)
    .map(({ item }) => item);
  return { items, terms };
}

function correctSpelling({ vocabulary }: SearchIndex, word: string): string {
  if (word.length < MIN_CORRECTED_LENGTH) return word;
  const candidates = vocabulary.filter(
    (candidate) => Math.abs(candidate.length - word.length) <= 1,
  );
  return new Fuse(candidates, { threshold: 0.25 }).search(word)[0]?.item ?? word;
}

export function buildSearchIndex(items: readonly LibraryItem[]): SearchIndex {
  const entries = items.map((item) => ({
    item,
    names: normalizeSearchText([item.title, ...(item.aliases ?? [])].join(' ')),
    body: normalizeSearchText(removeHiddenMarkup(item.body)),
  }));
  return { entries, vocabulary: [...new Set(entries.flatMap(({ names }) => splitWords(names)))] };
}

/** Removes link targets and callout kinds, which contain words that readers never see. */
export function removeHiddenMarkup(markdown: string): string {
  return markdown.replace(/\]\([^)]*\)|\[!\w+\]/g, '');
}

/** Finds the items that have every word of `query`, with title matches first. */
export function searchLibrary(index: SearchIndex, query: string): SearchResult {
  const allWords = splitWords(normalizeSearchText(query));
  const keywords = allWords.filter((word) => !STOP_WORDS.has(word));
  const words = (keywords.length > 0 ? keywords : allWords).slice(0, MAX_TERM_COUNT);
  const result = findItems(index, words);
  if (result.items.length > 0) return result;

  const correctedWords = words.map((word) => correctSpelling(index, word));
  const correctedQuery = correctedWords.join(' ');
  if (correctedQuery === words.join(' ')) return result;
  const correctedResult = findItems(index, correctedWords);
  return correctedResult.items.length > 0 ? { ...correctedResult, correctedQuery } : result;
}
