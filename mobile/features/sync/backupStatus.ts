import type { IconName } from '@/components/ui';
import { OFFLINE_MESSAGE } from '@/lib/api';
import { formatTimestamp } from '@/lib/dates';
import { formatCount, formatList } from '@/lib/text';
import type { SyncState } from '@/store';

import { hasPendingWork, type PendingWork } from './pendingWork';

const NO_BREAK_SPACE = '\u00a0';

export interface BackupFacts {
  hasSession: boolean;
  isEnabled: boolean;
  isOnline: boolean;
  lastBackupAt: string | null;
  pendingWork: PendingWork;
  sync: SyncState;
}

export interface BackupStatus {
  title: string;
  detail: string;
  icon: IconName;
  tone: 'primary' | 'neutral' | 'warning';
}

export function formatBackupTime(timestamp: string): string {
  return formatTimestamp(timestamp, 'MMM d, h:mm a').replaceAll(' ', NO_BREAK_SPACE);
}

export function formatPendingWork({
  changeCount,
  photoCount,
  photoDeletionCount,
}: PendingWork): string {
  const counts = [
    [changeCount, 'change'],
    [photoCount, 'photo'],
    [photoDeletionCount, 'photo deletion'],
  ] as const;
  return formatList(
    counts.filter(([count]) => count > 0).map(([count, noun]) => formatCount(count, noun)),
  );
}

export function describeBackupStatus({
  hasSession,
  isEnabled,
  isOnline,
  lastBackupAt,
  pendingWork,
  sync,
}: BackupFacts): BackupStatus {
  const { records, photos } = sync.tasks;
  const errorMessage = records.errorMessage ?? photos.errorMessage;
  const problem = errorMessage ?? records.rejectionMessages[0] ?? photos.rejectionMessages[0];
  const waiting = hasPendingWork(pendingWork) ? `${formatPendingWork(pendingWork)} waiting` : null;
  const lastBackup = lastBackupAt
    ? `Last backup ${formatBackupTime(lastBackupAt)}`
    : 'Nothing is waiting';

  if (!hasSession) {
    return {
      title: 'Backup is paused',
      detail: waiting ?? lastBackup,
      icon: 'pause-circle-outline',
      tone: 'warning',
    };
  }
  if (!isEnabled) {
    return {
      title: 'Backup is off',
      detail: 'Your work stays on this phone',
      icon: 'phone-portrait-outline',
      tone: 'neutral',
    };
  }
  if (!isOnline || errorMessage === OFFLINE_MESSAGE) {
    return {
      title: OFFLINE_MESSAGE,
      detail: waiting ?? lastBackup,
      icon: 'cloud-offline-outline',
      tone: 'warning',
    };
  }
  if (problem !== undefined) {
    return {
      title: 'Backup didn’t finish',
      detail: problem,
      icon: 'alert-circle-outline',
      tone: 'warning',
    };
  }
  if (!sync.hasPulled) {
    const detail =
      sync.receivedRecordCount > 0
        ? `${formatCount(sync.receivedRecordCount, 'item')} received`
        : (waiting ?? lastBackup);
    return {
      title: 'Checking your backup',
      detail,
      icon: 'cloud-download-outline',
      tone: 'primary',
    };
  }
  return waiting
    ? { title: 'Backing up', detail: waiting, icon: 'cloud-upload-outline', tone: 'primary' }
    : { title: 'Backed up', detail: lastBackup, icon: 'cloud-done-outline', tone: 'primary' };
}
