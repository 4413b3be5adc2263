import type { ReactElement } from 'react';

import { Text, type TextVariant } from '@/components/ui';

import type { CeuSummary } from '../rules/summary';
import { formatGapCaveat, getHeadline } from '../rules/wording';

const LONG_HEADLINE_LENGTH = 26;

interface HeadlineProps {
  summary: CeuSummary;
  /** Applies to a short headline. A long one is drawn smaller. */
  variant: TextVariant;
}

export function Headline({ summary, variant }: HeadlineProps): ReactElement {
  const headline = getHeadline(summary);
  const caveat = formatGapCaveat(summary);
  return (
    <>
      <Text variant={headline.length > LONG_HEADLINE_LENGTH ? 'rowTitle' : variant} role="heading">
        {headline}
      </Text>
      {caveat !== null && (
        <Text variant="label" color="warning">
          {caveat}
        </Text>
      )}
    </>
  );
}
