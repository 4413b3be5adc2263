// AsyncStorage has no call that both sets and removes keys, and on iOS `multiSet` writes each
// large value to its own file. A rollback journal makes a write of several keys atomic.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { readValues } from './readValues';
import { splitByJsonLength } from './splitIntoChunks';
import type { StorageWrite } from './storageFormat';

/** Holds the journal's chunk count. Written last and removed first. */
const JOURNAL_KEY = 'journal';

const chunkSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

function getChunkKey(index: number): string {
  return `${JOURNAL_KEY}:${index}`;
}

export function isJournalKey(key: string): boolean {
  return key.startsWith(JOURNAL_KEY);
}

async function applyWrites(writes: readonly StorageWrite[]): Promise<void> {
  const removedKeys = writes.filter(([, value]) => value === null).map(([key]) => key);
  const pairs = writes.filter((write): write is [string, string] => write[1] !== null);
  if (removedKeys.length > 0) await AsyncStorage.multiRemove(removedKeys);
  if (pairs.length > 0) await AsyncStorage.multiSet(pairs);
}

export async function rollBackInterruptedWrite(): Promise<void> {
  const chunkCount = Number(await AsyncStorage.getItem(JOURNAL_KEY));
  if (!chunkCount) return;
  const chunkKeys = Array.from({ length: chunkCount }, (_, index) => getChunkKey(index));
  const chunks = (await readValues(chunkKeys)).flatMap(([, value]) => value ?? []);
  // A missing chunk means that the write had finished and its journal was being removed.
  if (chunks.length === chunkCount) {
    await applyWrites(chunks.flatMap((chunk) => chunkSchema.parse(JSON.parse(chunk))));
  }
  await AsyncStorage.multiRemove([JOURNAL_KEY, ...chunkKeys]);
}

/**
 * Stores all of `writes` or none: a write that fails or is interrupted is rolled back before the
 * next write or load. Calls must not overlap.
 */
export async function writeAtomically(writes: readonly StorageWrite[]): Promise<void> {
  await rollBackInterruptedWrite();
  if (writes.length <= 1) return applyWrites(writes);

  const previousValues = await readValues(writes.map(([key]) => key));
  // Android cannot read a value above about 2 MB.
  const chunks = splitByJsonLength(previousValues).map((chunk, index): [string, string] => [
    getChunkKey(index),
    JSON.stringify(chunk),
  ]);
  await AsyncStorage.multiSet([...chunks, [JOURNAL_KEY, String(chunks.length)]]);
  await applyWrites(writes);
  await AsyncStorage.multiRemove([JOURNAL_KEY, ...chunks.map(([key]) => key)]);
}
