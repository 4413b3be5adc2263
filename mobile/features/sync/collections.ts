import { z } from 'zod';

import { defineCollection, selectRecord, type Collection, type RootState } from '@/store';

/** The id of the single record in each of these collections. */
export const DEVICE_RECORD_ID = 'device';

/** Whether the user agreed to upload this account's data from this phone. */
export const backupSettings = defineCollection({
  name: 'backupSettings',
  schema: z.object({ id: z.string(), isEnabled: z.boolean() }),
  isLocalOnly: true,
});

const checkpointSchema = z.object({
  id: z.string(),
  cursor: z.number(),
  /** The owner's quarantined record count when `cursor` was stored. */
  quarantinedCount: z.number(),
  lastBackupAt: z.string().nullable(),
});

export type SyncCheckpoint = z.infer<typeof checkpointSchema>;

export const syncCheckpoints = defineCollection({
  name: 'syncCheckpoints',
  schema: checkpointSchema,
  isLocalOnly: true,
});

export const syncCollections: readonly Collection[] = [backupSettings, syncCheckpoints];

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  id: DEVICE_RECORD_ID,
  cursor: 0,
  quarantinedCount: 0,
  lastBackupAt: null,
};

export function selectCheckpoint(state: RootState): SyncCheckpoint {
  return selectRecord(state, syncCheckpoints, DEVICE_RECORD_ID) ?? INITIAL_CHECKPOINT;
}

export function selectIsBackupEnabled(state: RootState): boolean {
  return selectRecord(state, backupSettings, DEVICE_RECORD_ID)?.isEnabled ?? false;
}
