import { useCommit } from '@/hooks/useCommit';
import { putRecord, syncRequested, useAppDispatch } from '@/store';

import { backupSettings, DEVICE_RECORD_ID } from '../collections';

/** Returns a function that turns backup on or off, and resolves to false if that was not saved. */
export function useSaveBackupSetting(): (isEnabled: boolean) => Promise<boolean> {
  const commit = useCommit();
  const dispatch = useAppDispatch();
  return async (isEnabled) => {
    const isSaved = await commit(putRecord(backupSettings, { id: DEVICE_RECORD_ID, isEnabled }));
    dispatch(syncRequested({ isFromUser: true }));
    return isSaved;
  };
}
