import isEqual from 'fast-deep-equal';

import type { RecordChange } from './changes';
import { formatReference, type BaseRecord, type Collection } from './collection';
import type { AppThunk } from './createStore';
import { mergeRecords } from './mergeRecords';
import { getEntry } from './recordTables';
import type { RecordEntry } from './storageFormat';
import { restoreUnknownFields } from './unknownFields';
import { editEntry, writeEntries } from './writeEntries';

function validateRecord(collection: Collection, candidate: unknown): BaseRecord {
  // Validates the JSON form, which is what the next launch reads.
  const result = collection.schema.safeParse(JSON.parse(JSON.stringify(candidate)));
  if (result.success) return result.data;
  // Names fields and no values: this message reaches crash reports.
  const fields = result.error.issues.map((issue) => String(issue.path[0])).join(',');
  throw new Error(`Invalid record: collection=${collection.name}, fields=${fields}`);
}

function applyChange(
  collection: Collection,
  current: BaseRecord | null,
  change: RecordChange,
): BaseRecord | null {
  switch (change.type) {
    case 'put':
      return validateRecord(collection, change.record);
    case 'patch': {
      if (current === null)
        throw new Error(`Patched record does not exist: collection=${collection.name}`);
      const base = { ...current, ...change.initialFields };
      const edited = { ...base, ...change.fields };
      return validateRecord(collection, mergeRecords(collection, { base }, edited, current));
    }
    case 'delete':
      return null;
  }
}

/**
 * Validates and stores all of `changes`, or rejects and stores none. Work that outlasts a screen
 * passes the `ownerId` it started with, so that its result cannot reach another account.
 */
export function commitChanges(
  changes: readonly RecordChange[],
  ownerId?: string,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { collections }) =>
    dispatch(
      writeEntries(ownerId ?? getState().records.ownerId, (state) => {
        const edits = new Map<string, RecordEntry>();
        for (const change of changes) {
          const collection = collections.get(change.collection);
          if (!collection)
            throw new Error(
              `Collection is not registered with createStore: name=${change.collection}`,
            );
          const entry = edits.get(formatReference(change)) ?? getEntry(state.entries, change);
          const edited = applyChange(collection, entry.data, change);
          const data =
            edited && entry.data ? restoreUnknownFields(collection, entry.data, edited) : edited;
          if (!isEqual(data, entry.data))
            edits.set(formatReference(change), editEntry(entry, data));
        }
        return [...edits.values()];
      }),
    );
}
