import { formatReference, type CollectionRegistry, type RecordReference } from './collection';
import type { RecordTables } from './recordTables';

function indexChildren(
  collections: CollectionRegistry,
  tables: RecordTables,
): Map<string, RecordReference[]> {
  const childrenByParent = new Map<string, RecordReference[]>();
  for (const collection of collections.values()) {
    tables[collection.name]?.forEach((record) => {
      const parent = collection.getParent?.(record);
      if (!parent) return;
      const parentKey = formatReference(parent);
      const children = childrenByParent.get(parentKey) ?? [];
      children.push({ collection: collection.name, id: record.id });
      childrenByParent.set(parentKey, children);
    });
  }
  return childrenByParent;
}

export function findDescendants(
  collections: CollectionRegistry,
  tables: RecordTables,
  roots: readonly RecordReference[],
): RecordReference[] {
  if (roots.length === 0) return [];
  const childrenByParent = indexChildren(collections, tables);
  const listDescendants = (parent: RecordReference): RecordReference[] =>
    (childrenByParent.get(formatReference(parent)) ?? []).flatMap((child) => [
      child,
      ...listDescendants(child),
    ]);
  return roots.flatMap(listDescendants);
}
