import type { BaseRecord } from './collection';

export type Fields = Partial<Record<string, unknown>>;

export function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** True for an array of objects that each have an `id`. */
export function isItemList(value: unknown): value is BaseRecord[] {
  return (
    Array.isArray(value) && value.every((item) => isObject(item) && typeof item.id === 'string')
  );
}

export function findItem(items: readonly BaseRecord[], id: string): BaseRecord | undefined {
  return items.find((item) => item.id === id);
}
