import AsyncStorage from '@react-native-async-storage/async-storage';

import { rollBackInterruptedWrite, writeAtomically } from './atomicWrite';
import { formatReference, type CollectionRegistry } from './collection';
import type { LoadedOwner } from './recordsReducer';
import {
  getQuarantinePrefix,
  getRecordPrefix,
  parseEntry,
  parseRecordKey,
  type RecordEntry,
} from './storageFormat';

/** Reads an owner's records. One that fails its schema moves, unchanged, to a quarantine key. */
export async function loadOwner(
  collections: CollectionRegistry,
  ownerId: string,
): Promise<LoadedOwner> {
  await rollBackInterruptedWrite();
  const recordPrefix = getRecordPrefix(ownerId);
  const quarantinePrefix = getQuarantinePrefix(ownerId);
  const keys = await AsyncStorage.getAllKeys();
  const pairs = await AsyncStorage.multiGet(keys.filter((key) => key.startsWith(recordPrefix)));

  const entries: RecordEntry[] = [];
  let quarantinedCount = keys.filter((key) => key.startsWith(quarantinePrefix)).length;
  for (const [key, value] of pairs) {
    const reference = parseRecordKey(ownerId, key);
    const collection = collections.get(reference.collection);
    if (!collection) continue;
    const entry = parseEntry(collection, reference.id, value ?? '');
    if (entry) {
      entries.push(entry);
      continue;
    }
    const quarantineKey = `${quarantinePrefix}${formatReference(reference)}:${quarantinedCount}`;
    await writeAtomically([
      [quarantineKey, value ?? ''],
      [key, null],
    ]);
    quarantinedCount += 1;
  }
  return { ownerId, entries, quarantinedCount };
}
