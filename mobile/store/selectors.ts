import { weakMapMemoize } from '@reduxjs/toolkit';

import type { BaseRecord, Collection } from './collection';
import type { RootState } from './createStore';
import type { Credentials } from './credentialsSlice';

const listRecords = weakMapMemoize(
  (table: ReadonlyMap<string, BaseRecord> | undefined): readonly BaseRecord[] =>
    Array.from(table?.values() ?? []),
);

/** In no particular order. Returns the same array until a record of the collection changes. */
export function selectRecords<T extends BaseRecord>(
  state: RootState,
  collection: Collection<T>,
): readonly T[] {
  // A table holds only records that passed its collection's schema.
  return listRecords(state.records.data[collection.name]) as readonly T[];
}

export function selectRecord<T extends BaseRecord>(
  state: RootState,
  collection: Collection<T>,
  id: string | undefined,
): T | undefined {
  return id === undefined
    ? undefined
    : (state.records.data[collection.name]?.get(id) as T | undefined);
}

/** The id of the account whose records are loaded, or `GUEST_OWNER_ID`. */
export function selectOwnerId(state: RootState): string {
  return state.records.ownerId;
}

/** Counts the unreadable records that neither sync nor the user has replaced. */
export function selectQuarantinedCount(state: RootState): number {
  return state.records.unreadableKeys.length;
}

/** The credentials that requests may use now. Never those of an account other than the owner. */
export function selectCredentials({ credentials, records }: RootState): Credentials | null {
  const isUsable = !credentials.isSuspended && credentials.current?.accountId === records.ownerId;
  return isUsable ? credentials.current : null;
}
