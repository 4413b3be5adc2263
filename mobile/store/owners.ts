import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeAtomically } from './atomicWrite';
import type { BaseRecord, Collection } from './collection';
import type { AppThunk } from './createStore';
import { loadOwner } from './loadOwner';
import { addQuarantineCopies } from './quarantine';
import { readValues } from './readValues';
import { ownerLoaded, recordsReducer, type RecordsState } from './recordsReducer';
import { listEntries } from './recordTables';
import {
  getKeyOwnerId,
  getQuarantineKey,
  getRecordKey,
  GUEST_OWNER_ID,
  OWNER_KEY,
  parseEntry,
  serializeEntry,
  type RecordEntry,
  type StorageWrite,
} from './storageFormat';

/** Removes the guest's keys. Values other than those of `guestEntries` go to the account's quarantine. */
async function planGuestRemoval(
  guestEntries: readonly RecordEntry[],
  accountId: string,
): Promise<StorageWrite[]> {
  const guestKeys = (await AsyncStorage.getAllKeys()).filter(
    (key) => getKeyOwnerId(key) === GUEST_OWNER_ID,
  );
  const loadedKeys = new Set(guestEntries.map((entry) => getRecordKey(GUEST_OWNER_ID, entry)));
  const unreadablePairs = await readValues(guestKeys.filter((key) => !loadedKeys.has(key)));
  return [
    ...guestKeys.map((key): StorageWrite => [key, null]),
    ...unreadablePairs.map(([key, value]): StorageWrite => [
      getQuarantineKey(key.replace(GUEST_OWNER_ID, accountId), Date.now()),
      value,
    ]),
  ];
}

/**
 * Makes `ownerId` the active owner and stores the entries that `planEntries` returns for it, in one
 * atomic write. The previous owner's records stay in storage, unless `options.movesGuestData` is
 * set: then `planEntries` receives the guest's entries and they are removed from the guest.
 */
export function switchOwner(
  ownerId: string,
  planEntries: (
    target: RecordsState,
    guestEntries: readonly RecordEntry[],
  ) => readonly RecordEntry[] = () => [],
  options: { movesGuestData?: boolean } = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { collections, runExclusive }) =>
    runExclusive(async () => {
      const previous = getState().records;
      const movesGuestData = options.movesGuestData && previous.ownerId === GUEST_OWNER_ID;
      const guestEntries = movesGuestData ? listEntries(previous.entries) : [];
      const loaded = await loadOwner(collections, ownerId);
      const entries = planEntries(recordsReducer(undefined, ownerLoaded(loaded)), guestEntries);

      const writes: StorageWrite[] = [
        ...entries.map((entry) => serializeEntry(ownerId, entry)),
        ...(movesGuestData ? await planGuestRemoval(guestEntries, ownerId) : []),
        [OWNER_KEY, ownerId],
      ];
      await writeAtomically(await addQuarantineCopies(writes, loaded.unreadableKeys));
      const quarantinedCount =
        loaded.quarantinedCount + (movesGuestData ? previous.quarantinedCount : 0);
      dispatch(
        ownerLoaded({ ...loaded, quarantinedCount, entries: [...loaded.entries, ...entries] }),
      );
    });
}

/** Reads one record from every owner on this phone that has it, by owner id. */
export async function readRecordOfEachOwner<T extends BaseRecord>(
  collection: Collection<T>,
  id: string,
): Promise<Map<string, T>> {
  const records = new Map<string, T>();
  for (const ownerId of new Set((await AsyncStorage.getAllKeys()).map(getKeyOwnerId))) {
    if (ownerId === undefined) continue;
    const value = await AsyncStorage.getItem(
      getRecordKey(ownerId, { collection: collection.name, id }),
    );
    const record = parseEntry(collection, id, value ?? '')?.data;
    if (record) records.set(ownerId, collection.schema.parse(record));
  }
  return records;
}
