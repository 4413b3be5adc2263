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
  return (_dispatch, getState, { collections }) => ({
    changeCount: listPendingEntries(getState(), collections).length,
    photoCount: listPendingPhotos(getState(), collections).length,
    photoDeletionCount: selectRecords(getState(), photoDeletions).length,
  });
}

export function hasPendingWork({
  changeCount,
  photoCount,
  photoDeletionCount,
}: PendingWork): boolean {
  return changeCount + photoCount + photoDeletionCount > 0;
}
