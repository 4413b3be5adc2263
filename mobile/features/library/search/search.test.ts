import fc from 'fast-check';

import {
  buildArticle,
  buildContent,
  buildLesson,
  buildPathologyEntry,
} from '@/test/builders/content';

import { listLibraryItems } from '../libraryItems';
import { findExcerpt } from './findExcerpt';
import { buildSearchIndex, searchLibrary } from './searchLibrary';

const index = buildSearchIndex(
  listLibraryItems(
    buildContent({
      lessons: [
        buildLesson({
          id: 'lipids',
          title: 'Ceramides',
          body: 'An allergy differs from [stress](article:hidden).',
        }),
      ],
      articles: [buildArticle({ body: 'Stress lowers ceramide levels.' })],
      pathologyEntries: [
        buildPathologyEntry({ id: 'spots', name: 'Café-au-lait spots', aliases: ['Birthmark'] }),
      ],
    }),
  ),
);

function findIds(query: string) {
  return searchLibrary(index, query).items.map(({ id }) => id);
}

describe('searchLibrary', () => {
  it.each([
    ['ranks a title above a body', 'ceramide', ['lipids', 'cortisol']],
    ['matches a prefix', 'cort', ['cortisol']],
    ['does not match inside a word', 'tis', []],
    ['needs every word', 'stress allergy', ['lipids']],
    ['ignores case, accents and punctuation', '  CAFE, au lait!', ['spots']],
    ['matches an alias', 'birthmark', ['spots']],
    ['matches the singular of a plural', 'allergies', ['lipids']],
    ['ignores the filler words of a question', 'what is cortisol?', ['cortisol']],
    ['ignores link targets', 'hidden', []],
    ['finds nothing for an empty query', ' ', []],
  ])('%s', (_, query, expectedIds) => {
    expect(findIds(query)).toEqual(expectedIds);
  });

  it('corrects a typo and reports the correction', () => {
    expect(searchLibrary(index, 'cortizol')).toMatchObject({
      correctedQuery: 'cortisol',
      items: [{ id: 'cortisol' }],
    });
  });

  it('gives the same results whatever the case and spacing', () => {
    const words = fc.array(fc.oneof(fc.constantFrom('stress', 'ceramides', 'spots'), fc.string()), {
      maxLength: 3,
    });
    fc.assert(
      fc.property(words, (parts) => {
        expect(findIds(` ${parts.join('  ').toUpperCase()} `)).toEqual(findIds(parts.join(' ')));
      }),
    );
  });
});

describe('findExcerpt', () => {
  it.each([
    ['Skin renews. **Ceramides** seal [gaps](article:gaps). It heals.', 'Ceramides seal gaps.'],
    ['> [!TIP] Note\n>\n> - Use ceramides.', 'Use ceramides.'],
    ['| Lipid | Role |\n| --- | --- |\n| Ceramide  | Seals |', 'Ceramide · Seals'],
    ['No match here. Nor here.', 'No match here.'],
  ])('reduces %j to %j', (markdown, expectedExcerpt) => {
    expect(findExcerpt(markdown, ['ceramide'])).toBe(expectedExcerpt);
  });
});
