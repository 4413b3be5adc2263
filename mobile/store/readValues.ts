import AsyncStorage from '@react-native-async-storage/async-storage';

import { splitIntoChunks } from './splitIntoChunks';

/** `multiGet` removes duplicate keys with `indexOf`, so its time is quadratic in the key count. */
const KEYS_PER_READ = 250;

export async function readValues(
  keys: readonly string[],
): Promise<(readonly [key: string, value: string | null])[]> {
  const pairs = [];
  for (const chunk of splitIntoChunks(keys, KEYS_PER_READ))
    pairs.push(...(await AsyncStorage.multiGet(chunk)));
  return pairs;
}
