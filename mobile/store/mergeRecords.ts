import isEqual from 'fast-deep-equal';

import type { BaseRecord, Collection } from './collection';
import { findItem, isItemList, isObject, type Fields } from './fields';
import { parseRecordData, type PendingChange } from './storageFormat';

/** A value's common ancestor (`undefined` if there is none), this phone's value and the server's. */
interface Versions<T> {
  base: T | undefined;
  local: T;
  remote: T;
}

type FieldKind = 'text' | 'set' | 'nullableSet' | 'other';

function isBlank(value: unknown): boolean {
  return value === undefined || value === null || value === '' || isEqual(value, []);
}

function listItems(value: unknown): unknown[] {
  return Array.isArray(value) ? value : [];
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const index = first.findIndex((line, lineIndex) => line !== second[lineIndex]);
  return index === -1 ? first.length : index;
}

/** Keeps every line of both texts. Lines that both start or end with appear once. */
export function mergeTexts(local: string, remote: string): string {
  if (local === '' || remote === '') return local + remote;
  const localLines = local.split('\n');
  const remoteLines = remote.split('\n');
  const prefixLength = countCommonPrefix(localLines, remoteLines);
  const suffixLength = countCommonPrefix(
    localLines.slice(prefixLength).reverse(),
    remoteLines.slice(prefixLength).reverse(),
  );
  return [
    ...remoteLines.slice(0, remoteLines.length - suffixLength),
    ...localLines.slice(prefixLength),
  ].join('\n');
}

/** Keeps what either side added and drops what either side removed, in the order of `remote`. */
function mergeSets<T>({ base = [], local, remote }: Versions<readonly T[]>): T[] {
  return [...new Set([...remote, ...local])].filter(
    (item) => !base.includes(item) || (local.includes(item) && remote.includes(item)),
  );
}

function mergeItemLists({ base = [], local, remote }: Versions<readonly BaseRecord[]>): unknown[] {
  const listIds = (items: readonly BaseRecord[]): string[] => items.map((item) => item.id);
  const baseIds = listIds(base);
  const localIds = listIds(local);
  const remoteIds = listIds(remote);
  const isReorderedLocally = !isEqual(
    localIds.filter((id) => baseIds.includes(id)),
    baseIds.filter((id) => localIds.includes(id)),
  );
  const ids = isReorderedLocally
    ? mergeSets({ base: baseIds, local: remoteIds, remote: localIds })
    : mergeSets({ base: baseIds, local: localIds, remote: remoteIds });

  return ids.map((id) =>
    mergeValues({
      base: findItem(base, id),
      local: findItem(local, id),
      remote: findItem(remote, id),
    }),
  );
}

/** In a nullable set, `null` is unanswered and `[]` is "none", which a merge never answers itself. */
function mergeSetField(
  { base, local, remote }: Versions<unknown>,
  kind: FieldKind,
): unknown[] | null {
  const items = mergeSets({
    base: listItems(base),
    local: listItems(local),
    remote: listItems(remote),
  });
  const isAnswered = items.length > 0 || isEqual(local, []) || isEqual(remote, []);
  return kind === 'nullableSet' && !isAnswered ? null : items;
}

function mergeValues({ base, local, remote }: Versions<unknown>, kind?: FieldKind): unknown {
  if (isEqual(local, base) || isEqual(local, remote)) return remote;
  if (isEqual(remote, base)) return local;

  if (kind === 'text') return mergeTexts(String(local ?? ''), String(remote ?? ''));
  if (kind === 'set' || kind === 'nullableSet') return mergeSetField({ base, local, remote }, kind);
  if (isItemList(local) && isItemList(remote)) {
    return mergeItemLists({ base: isItemList(base) ? base : undefined, local, remote });
  }
  if (isObject(base) && isObject(local) && isObject(remote))
    return mergeFields({ base, local, remote });
  // Without a common ancestor the stored value wins, so a new phone's defaults replace nothing.
  return base === undefined && !isBlank(remote) ? remote : local;
}

function getFieldKind(collection: Collection, record: BaseRecord, field: string): FieldKind {
  if (collection.textFields?.includes(field)) return 'text';
  if (!collection.setFields?.includes(field)) return 'other';
  return collection.schema.safeParse({ ...record, [field]: null }).success ? 'nullableSet' : 'set';
}

function mergeFields(
  { base, local, remote }: Versions<Fields>,
  getKind?: (field: string) => FieldKind,
): Fields {
  const merged: Fields = {};
  for (const field of Object.keys({ ...remote, ...local })) {
    const versions = { base: base?.[field], local: local[field], remote: remote[field] };
    const value = mergeValues(versions, getKind?.(field));
    if (value !== undefined) merged[field] = value;
  }
  return merged;
}

/** A field that the server holds as it was sent has that value as its ancestor, response or not. */
function findAncestor({ base, sent }: PendingChange, remote: Fields): Fields {
  const storedFields = Object.entries(sent ?? {}).filter(([field, value]) =>
    isEqual(value, remote[field]),
  );
  return { ...base, ...Object.fromEntries(storedFields) };
}

/**
 * Returns the ancestor's sets without the items that this phone sent as removed and has added again.
 * The merge then keeps them as additions, whether or not the server stored the removal.
 */
function omitRestoredItems(
  setFields: readonly string[],
  ancestor: Fields,
  sent: Fields,
  local: Fields,
): Fields {
  const sets: Fields = {};
  for (const field of setFields) {
    const items = ancestor[field];
    if (!Array.isArray(items) || !(field in sent)) continue;
    sets[field] = items.filter(
      (item) => listItems(sent[field]).includes(item) || !listItems(local[field]).includes(item),
    );
  }
  return sets;
}

/**
 * Merges two versions of a record field by field. Where both changed one plain value, `local` wins.
 * Returns `local` if the combination fails the collection's schema.
 */
export function mergeRecords(
  collection: Collection,
  pending: PendingChange,
  local: BaseRecord,
  remote: BaseRecord,
): BaseRecord {
  const ancestor = findAncestor(pending, { ...remote });
  const base = {
    ...ancestor,
    ...omitRestoredItems(collection.setFields ?? [], ancestor, { ...pending.sent }, { ...local }),
  };
  const merged = mergeFields({ base, local: { ...local }, remote: { ...remote } }, (field) =>
    getFieldKind(collection, remote, field),
  );
  return parseRecordData(collection, local.id, merged) ?? local;
}
