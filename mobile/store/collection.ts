import type { z } from 'zod';

export interface BaseRecord {
  id: string;
}

export interface RecordReference {
  collection: string;
  id: string;
}

export interface Collection<T extends BaseRecord = BaseRecord, Field extends string = string> {
  /** Part of every storage key and of the sync protocol: renaming it needs a migration. */
  name: string;
  /** Only validates: stored records are used as they are, so a field added later must be optional. */
  schema: z.ZodType<T, T>;
  /** What users call these records, where the app lists what it will upload or delete. */
  label?: { singular: string; plural: string };
  /** Deleting the returned record deletes this one too. */
  getParent?(record: T): RecordReference | null;
  /** Sync deletes a record whose parent fails this, such as a photo of a client without consent. */
  isAllowedByParent?(parent: BaseRecord): boolean;
  /** Notes. When two phones change one, sync keeps both texts. */
  textFields?: readonly Field[];
  /** String arrays that sync merges as sets. */
  setFields?: readonly Field[];
  /** The fields that hold a stored photo's relative path and its server key. */
  photoFields?: { uri: Field; remoteKey: Field };
  /** Never synced or exported. */
  isLocalOnly?: boolean;
}

export type CollectionRegistry = ReadonlyMap<string, Collection>;

export function defineCollection<T extends BaseRecord>(
  definition: Collection<T, NoInfer<keyof T & string>>,
): Collection<T> {
  return definition;
}

export function getField(record: BaseRecord, field: string): unknown {
  return Reflect.get(record, field);
}

export function getRecordPhotoPath(
  collection: Collection,
  record: BaseRecord | null,
): string | null {
  const path = record && collection.photoFields && getField(record, collection.photoFields.uri);
  return typeof path === 'string' ? path : null;
}

export function formatReference({ collection, id }: RecordReference): string {
  return `${collection}:${id}`;
}
