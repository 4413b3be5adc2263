import type { CollectionRegistry, RecordReference } from '@/store';

import { formatCount } from './text';

/** Counts `records` by labelled collection, largest first: "3 photos", "1 routine". */
export function formatRecordCounts(
  collections: CollectionRegistry,
  records: readonly Pick<RecordReference, 'collection'>[],
): string[] {
  return [...collections.values()]
    .map(({ name, label }) => ({
      label,
      count: records.filter((record) => record.collection === name).length,
    }))
    .sort((left, right) => right.count - left.count)
    .flatMap(({ label, count }) =>
      label && count > 0 ? formatCount(count, label.singular, label.plural) : [],
    );
}
