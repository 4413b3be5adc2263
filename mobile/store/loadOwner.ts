import AsyncStorage from '@react-native-async-storage/async-storage';

import { rollBackInterruptedWrite } from './atomicWrite';
import type { CollectionRegistry } from './collection';
import { readValues } from './readValues';
import type { LoadedOwner } from './recordsReducer';
import {
  getQuarantinePrefix,
  getRecordPrefix,
  parseEntry,
  parseRecordKey,
  type RecordEntry,
} from './storageFormat';

export async function loadOwner(
  collections: CollectionRegistry,
  ownerId: string,
): Promise<LoadedOwner> {
  await rollBackInterruptedWrite();
  const recordPrefix = getRecordPrefix(ownerId);
  const quarantinePrefix = getQuarantinePrefix(ownerId);
  const keys = await AsyncStorage.getAllKeys();
  const pairs = await readValues(keys.filter((key) => key.startsWith(recordPrefix)));

  const entries: RecordEntry[] = [];
  const unreadableKeys: string[] = [];
  for (const [key, value] of pairs) {
    const reference = parseRecordKey(ownerId, key);
    const collection = collections.get(reference.collection);
    if (!collection) continue;
    const entry = parseEntry(collection, reference.id, value ?? '');
    if (entry) entries.push(entry);
    else unreadableKeys.push(key);
  }
  const copyCount = keys.filter((key) => key.startsWith(quarantinePrefix)).length;
  return { ownerId, entries, unreadableKeys, quarantinedCount: unreadableKeys.length + copyCount };
}
