import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { getPhotoKey, PHOTO_DIRECTORY } from '@/lib/photoFiles';

import { rollBackInterruptedWrite } from './atomicWrite';
import type { AppThunk } from './createStore';
import { readValues } from './readValues';
import { isReleasedPhotosKey } from './releasedPhotos';

const SWEEP_KEY = 'photoSweep';
export const SWEEP_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
const PHOTO_PATH_PATTERN = new RegExp(`${PHOTO_DIRECTORY}/[\\w-]+\\.jpg`, 'g');

const sweepSchema = z
  .object({ timeMs: z.number(), orphanPaths: z.array(z.string()) })
  .catch({ timeMs: -Infinity, orphanPaths: [] });

/** Searches the stored text of `storageKeys`, so that a quarantined record keeps its photo too. */
export async function findOrphanPaths(
  filePaths: readonly string[],
  storageKeys: readonly string[],
): Promise<string[]> {
  const searchedKeys = storageKeys.filter((key) => key !== SWEEP_KEY && !isReleasedPhotosKey(key));
  const storedPaths = (await readValues(searchedKeys)).flatMap(
    ([, value]) => value?.match(PHOTO_PATH_PATTERN) ?? [],
  );
  const storedPhotoKeys = new Set(storedPaths.map(getPhotoKey));
  return filePaths.filter((path) => !storedPhotoKeys.has(getPhotoKey(path)));
}

/**
 * Deletes photo files that no owner refers to, left by a kill between a file and its record. A file
 * must be an orphan in two consecutive sweeps, because one being imported has no record yet.
 */
export function sweepOrphanPhotos(timeMs: number): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { runExclusive, services: { fileStorage } }) =>
    runExclusive(async () => {
      const previous = sweepSchema.parse(
        JSON.parse((await AsyncStorage.getItem(SWEEP_KEY)) ?? 'null'),
      );
      if (Math.abs(timeMs - previous.timeMs) < SWEEP_INTERVAL_MS) return;
      const filePaths = await fileStorage.listFiles(PHOTO_DIRECTORY);
      if (filePaths.length === 0) return;

      await rollBackInterruptedWrite();
      const orphanPaths = await findOrphanPaths(filePaths, await AsyncStorage.getAllKeys());
      const previousPaths = new Set(previous.orphanPaths);
      for (const path of orphanPaths) {
        if (previousPaths.has(path)) await fileStorage.deleteFile(path);
      }
      await AsyncStorage.setItem(SWEEP_KEY, JSON.stringify({ timeMs, orphanPaths }));
    });
}
