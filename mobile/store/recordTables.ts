import type { BaseRecord, RecordReference } from './collection';
import type { RecordEntry } from './storageFormat';

/** Values by collection name, then by record id. */
export type Tables<T> = Readonly<Record<string, ReadonlyMap<string, T> | undefined>>;
export type RecordTables = Tables<BaseRecord>;
export type EntryTables = Tables<RecordEntry>;

/** Stores `getValue(entry)` for each entry, or removes it if `null`. Copies only tables that change. */
export function updateTables<T>(
  tables: Tables<T>,
  entries: readonly RecordEntry[],
  getValue: (entry: RecordEntry) => T | null,
): Tables<T> {
  const copies: Record<string, Map<string, T> | undefined> = {};
  for (const entry of entries) {
    const { collection, id } = entry;
    const value = getValue(entry);
    if (((copies[collection] ?? tables[collection])?.get(id) ?? null) === value) continue;
    const table = (copies[collection] ??= new Map(tables[collection]));
    if (value === null) table.delete(id);
    else table.set(id, value);
  }
  return { ...tables, ...copies };
}

/** Returns an empty entry for an unknown record. */
export function getEntry(tables: EntryTables, { collection, id }: RecordReference): RecordEntry {
  return tables[collection]?.get(id) ?? { collection, id, data: null, version: 0, pending: null };
}

export function listEntries(tables: EntryTables): RecordEntry[] {
  return Object.values(tables).flatMap((table) => Array.from(table?.values() ?? []));
}
