import { useIsOnline } from '@/hooks/useIsOnline';
import { selectCredentials, useAppSelector } from '@/store';

import type { BackupFacts } from '../backupStatus';
import { selectCheckpoint, selectIsBackupEnabled } from '../collections';
import { countPendingWork } from '../pendingWork';
import { useRecordQuery } from './useRecordQuery';

export function useBackupFacts(): BackupFacts {
  return {
    hasSession: useAppSelector(selectCredentials) !== null,
    isEnabled: useAppSelector(selectIsBackupEnabled),
    isOnline: useIsOnline(),
    lastBackupAt: useAppSelector(selectCheckpoint).lastBackupAt,
    pendingWork: useRecordQuery(countPendingWork()),
    sync: useAppSelector((state) => state.sync),
  };
}
