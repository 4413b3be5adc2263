import { type ComponentProps, type ReactElement, useState } from 'react';

import { ListGroup, ListRow, TextButton } from '@/components/ui';
import { StoredPhoto } from '@/features/photos';
import { formatTimestamp } from '@/lib/dates';

import type { DatedResult } from '../hooks/usePhotoResults';
import type { PhotoResult } from '../schema';

const PAGE_SIZE = 10;

interface ResultListProps<Result> {
  results: readonly DatedResult<Result>[];
  getRowProps: (result: Result) => Partial<ComponentProps<typeof ListRow>>;
}

/** Saved results as rows with a thumbnail and a date. */
export function ResultList<Result extends PhotoResult>({
  results,
  getRowProps,
}: ResultListProps<Result>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <ListGroup>
      {results.slice(0, visibleCount).map((result) => (
        <ListRow
          key={result.id}
          title={formatTimestamp(result.takenAt)}
          leading={
            <StoredPhoto
              photo={result.photo}
              size="thumbnail"
              label="Photo"
              className="h-11 w-11 rounded-field"
            />
          }
          {...getRowProps(result)}
        />
      ))}
      {results.length > visibleCount && (
        <TextButton
          label="Show older results"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
