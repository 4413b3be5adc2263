import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeAtomically } from './atomicWrite';
import type { BaseRecord, Collection } from './collection';
import type { AppThunk } from './createStore';
import { loadOwner } from './loadOwner';
import { ownerLoaded, recordsReducer, type RecordsState } from './recordsReducer';
import { listEntries } from './recordTables';
import {
  getKeyOwnerId,
  getQuarantinePrefix,
  getRecordKey,
  GUEST_OWNER_ID,
  OWNER_KEY,
  parseEntry,
  serializeEntry,
  type RecordEntry,
  type StorageWrite,
} from './storageFormat';

async function planGuestQuarantineMove(ownerId: string): Promise<StorageWrite[]> {
  const guestPrefix = getQuarantinePrefix(GUEST_OWNER_ID);
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(guestPrefix));
  return (await AsyncStorage.multiGet(keys)).flatMap(([key, value]): StorageWrite[] => [
    [key, null],
    [getQuarantinePrefix(ownerId) + key, value],
  ]);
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

      await writeAtomically([
        ...entries.map((entry) => serializeEntry(ownerId, entry)),
        ...guestEntries.map((entry): StorageWrite => [getRecordKey(GUEST_OWNER_ID, entry), null]),
        ...(movesGuestData ? await planGuestQuarantineMove(ownerId) : []),
        [OWNER_KEY, ownerId],
      ]);
      dispatch(
        ownerLoaded({
          ownerId,
          entries: [...loaded.entries, ...entries],
          quarantinedCount:
            loaded.quarantinedCount + (movesGuestData ? previous.quarantinedCount : 0),
        }),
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
