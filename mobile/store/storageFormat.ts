// Imports nothing from React Native, so that Node scripts can build stored data.
import { z } from 'zod';

import {
  formatReference,
  type BaseRecord,
  type Collection,
  type RecordReference,
} from './collection';

export const STORAGE_VERSION = 1;
export const GUEST_OWNER_ID = 'guest';

export const VERSION_KEY = 'storageVersion';
export const OWNER_KEY = 'ownerId';
export const APPEARANCE_KEY = 'appearance';

/** A key and its value; `null` removes the key. */
export type StorageWrite = readonly [key: string, value: string | null];

/** A local change that the server has not confirmed. */
export interface PendingChange {
  /** The server's data that the change was made on; `null` for a new record. */
  base: BaseRecord | null;
  /** The data of a request without a response yet, which the server may have stored. */
  sent?: BaseRecord | null;
}

export interface RecordEntry extends RecordReference {
  /** `null` is a tombstone. */
  data: BaseRecord | null;
  /** The last server version seen; 0 if none. */
  version: number;
  pending: PendingChange | null;
}

const snapshotSchema = z.looseObject({ id: z.string() }).nullable();
const envelopeSchema = z.object({
  data: z.unknown(),
  version: z.number(),
  pending: z.object({ base: snapshotSchema, sent: snapshotSchema.optional() }).nullable(),
});

export function getRecordPrefix(ownerId: string): string {
  return `record:${ownerId}:`;
}

export function getQuarantinePrefix(ownerId: string): string {
  return `quarantine:${ownerId}:`;
}

export function getQuarantineKey(recordKey: string, timeMs: number): string {
  return `${recordKey.replace('record:', 'quarantine:')}:${timeMs}`;
}

/** Returns `undefined` for a device-wide key. */
export function getKeyOwnerId(key: string): string | undefined {
  return /^(?:record|quarantine):([^:]+):/.exec(key)?.[1];
}

export function getRecordKey(ownerId: string, reference: RecordReference): string {
  return getRecordPrefix(ownerId) + formatReference(reference);
}

export function parseRecordKey(ownerId: string, key: string): RecordReference {
  const startIndex = getRecordPrefix(ownerId).length;
  const separatorIndex = key.indexOf(':', startIndex);
  return { collection: key.slice(startIndex, separatorIndex), id: key.slice(separatorIndex + 1) };
}

/** True for a deleted record that the server never saw, which needs no tombstone. */
export function isEmptyEntry(entry: RecordEntry): boolean {
  return entry.data === null && entry.version === 0 && entry.pending === null;
}

function serializeEnvelope({
  data,
  version,
  pending,
}: Omit<RecordEntry, keyof RecordReference>): string {
  return JSON.stringify({ data, version, pending });
}

export function serializeEntry(ownerId: string, entry: RecordEntry): StorageWrite {
  return [getRecordKey(ownerId, entry), isEmptyEntry(entry) ? null : serializeEnvelope(entry)];
}

/**
 * Returns `data` if it is a tombstone or a valid record with the given `id`, otherwise `undefined`.
 * The schema's output would lack the fields that a newer app version added.
 */
export function parseRecordData(
  collection: Collection,
  id: string,
  data: unknown,
): BaseRecord | null | undefined {
  if (data === null) return null;
  const record = collection.schema.safeParse(data).data;
  return record?.id === id ? (data as BaseRecord) : undefined;
}

/** Returns `null` if `value` is corrupt or fails the collection's schema. */
export function parseEntry(collection: Collection, id: string, value: string): RecordEntry | null {
  try {
    const { data: storedData, version, pending } = envelopeSchema.parse(JSON.parse(value));
    const data = parseRecordData(collection, id, storedData);
    return data === undefined ? null : { collection: collection.name, id, data, version, pending };
  } catch {
    return null;
  }
}

/** The AsyncStorage contents of a guest with these records, given by collection name. */
export function buildGuestStorage(
  recordsByCollection: Readonly<Record<string, readonly BaseRecord[]>>,
): [key: string, value: string][] {
  const pairs = Object.entries(recordsByCollection).flatMap(([collection, records]) =>
    records.map((data): [string, string] => [
      getRecordKey(GUEST_OWNER_ID, { collection, id: data.id }),
      serializeEnvelope({ data, version: 0, pending: { base: null } }),
    ]),
  );
  return [[VERSION_KEY, String(STORAGE_VERSION)], ...pairs];
}
