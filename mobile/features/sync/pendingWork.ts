import { photoDeletions, selectRecords, type AppThunk } from '@/store';

import { listPendingPhotos } from './photos/pendingPhotos';
import { listPendingEntries } from './records/outgoingChanges';

/** What the server does not have yet. */
export interface PendingWork {
  changeCount: number;
  photoCount: number;
  photoDeletionCount: number;
}

export function countPendingWork(): AppThunk<PendingWork> {
  return (_dispatch, getState, { collections }) => {
    const state = getState();
    const missingPaths = new Set(state.sync.missingPhotoPaths);
    const photos = listPendingPhotos(state, collections);
    return {
      changeCount: listPendingEntries(state, collections).length,
      photoCount: photos.filter(({ path }) => !missingPaths.has(path)).length,
      photoDeletionCount: selectRecords(state, photoDeletions).length,
    };
  };
}

export function hasPendingWork({
  changeCount,
  photoCount,
  photoDeletionCount,
}: PendingWork): boolean {
  return changeCount + photoCount + photoDeletionCount > 0;
}
