import type { BaseRecord, Collection, RecordReference } from './collection';

export type RecordChange = RecordReference &
  (
    | { type: 'put'; record: BaseRecord }
    | { type: 'patch'; fields: object; initialFields?: object }
    | { type: 'delete' }
  );

/** Creates or replaces a record. */
export function putRecord<T extends BaseRecord>(
  collection: Collection<T>,
  record: NoInfer<T>,
): RecordChange {
  return { type: 'put', collection: collection.name, id: record.id, record };
}

/**
 * Sets `fields` on the record as it is at commit time. The commit rejects if it no longer exists.
 * A form passes the `initialFields` that it opened with, so that changes synced since are merged.
 */
export function patchRecord<T extends BaseRecord>(
  collection: Collection<T>,
  id: string,
  fields: NoInfer<Partial<Omit<T, 'id'>>>,
  initialFields?: NoInfer<Partial<Omit<T, 'id'>>>,
): RecordChange {
  return { type: 'patch', collection: collection.name, id, fields, initialFields };
}

/** Deletes a record, its descendants and their photo files. */
export function deleteRecord(collection: Collection, id: string): RecordChange {
  return { type: 'delete', collection: collection.name, id };
}
