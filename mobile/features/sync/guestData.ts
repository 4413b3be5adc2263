import {
  editEntry,
  getEntry,
  mergeRecords,
  planPut,
  type CollectionRegistry,
  type RecordEntry,
  type RecordsState,
} from '@/store';

import { backupSettings, DEVICE_RECORD_ID } from './collections';

/**
 * Returns the entries that add a guest's records to `account`, with its backup setting. Guest data
 * turns backup off until the user agrees. Without any, a first sign-in turns it on.
 */
export function planGuestDataMerge(
  collections: CollectionRegistry,
  account: RecordsState,
  guestEntries: readonly RecordEntry[],
): RecordEntry[] {
  const entries: RecordEntry[] = [];
  let needsConsent = false;
  for (const guestEntry of guestEntries) {
    const collection = collections.get(guestEntry.collection);
    if (!collection || !guestEntry.data) continue;
    needsConsent ||= !collection.isLocalOnly;
    const entry = getEntry(account.entries, guestEntry);
    const data = entry.data
      ? mergeRecords(collection, { base: null }, guestEntry.data, entry.data)
      : guestEntry.data;
    entries.push(editEntry(entry, data));
  }
  if (needsConsent || !account.data[backupSettings.name]?.has(DEVICE_RECORD_ID)) {
    entries.push(
      planPut(account, backupSettings, { id: DEVICE_RECORD_ID, isEnabled: !needsConsent }),
    );
  }
  return entries;
}
