import { memo, type ReactElement } from 'react';

import { Text } from '@/components/ui';

import { countMatchedTerms, findExcerpt } from '../search/findExcerpt';

interface ExcerptProps {
  body: string;
  terms: readonly string[];
}

/** The sentence of `body` that best matches `terms`, with the matching words emphasized. */
export const Excerpt = memo(function Excerpt({ body, terms }: ExcerptProps): ReactElement {
  const words = findExcerpt(body, terms).split(/(?= )/);
  return (
    <Text variant="secondary" numberOfLines={3}>
      {words.map((word, index) =>
        countMatchedTerms(word, terms) > 0 ? (
          <Text key={index} variant="strong">
            {word}
          </Text>
        ) : (
          word
        ),
      )}
    </Text>
  );
});
