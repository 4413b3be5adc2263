import isEqual from 'fast-deep-equal';

import type { BaseRecord, Collection } from './collection';
import { findItem, isItemList, isObject } from './fields';

/** `known` is `stored` without the fields that the schema strips. */
function restoreValue(stored: unknown, known: unknown, edited: unknown): unknown {
  if (isEqual(known, edited)) return stored;
  if (isItemList(stored) && isItemList(known) && isItemList(edited)) {
    return edited.map((item) =>
      restoreValue(findItem(stored, item.id), findItem(known, item.id), item),
    );
  }
  if (!isObject(stored) || !isObject(known) || !isObject(edited)) return edited;
  return Object.fromEntries([
    ...Object.entries(edited).map(([field, value]) => [
      field,
      restoreValue(stored[field], known[field], value),
    ]),
    ...Object.entries(stored).filter(([field]) => !(field in known)),
  ]);
}

/** Returns `edited` with the fields of `stored` that only a newer app version knows. */
export function restoreUnknownFields(
  collection: Collection,
  stored: BaseRecord,
  edited: BaseRecord,
): BaseRecord {
  // The result has every field of `edited`.
  return restoreValue(stored, collection.schema.parse(stored), edited) as BaseRecord;
}
