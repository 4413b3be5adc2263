import { readValues } from './readValues';
import { getQuarantineKey, type StorageWrite } from './storageFormat';

/**
 * Adds to `writes` a copy of each unreadable value that they replace. Until then such a value
 * stays under its record key, where an app version that can read it finds it.
 */
export async function addQuarantineCopies(
  writes: readonly StorageWrite[],
  unreadableKeys: readonly string[],
): Promise<StorageWrite[]> {
  const writtenKeys = new Set(writes.map(([key]) => key));
  const replacedPairs = await readValues(unreadableKeys.filter((key) => writtenKeys.has(key)));
  return [
    ...writes,
    ...replacedPairs.map(([key, value]): StorageWrite => [
      getQuarantineKey(key, Date.now()),
      value,
    ]),
  ];
}
