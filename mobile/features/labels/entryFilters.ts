import { getFlags } from '@/features/ingredients';
import { listKeys } from '@/lib/options';

import { type CheckedEntry, isMatch, isUnknown } from './checkEntries';

function isFlagged(entry: CheckedEntry): boolean {
  return (
    isMatch(entry) || (entry.ingredient !== undefined && getFlags(entry.ingredient).length > 0)
  );
}

const filters = {
  all: { label: 'All', includes: () => true },
  matches: { label: 'Matches', includes: isMatch },
  flagged: { label: 'Flagged', includes: isFlagged },
  unknown: { label: 'Unknown', includes: isUnknown },
  corrected: { label: 'Corrected', includes: ({ entry }: CheckedEntry) => entry.isCorrected },
};

export type EntryFilter = keyof typeof filters;

export interface FilterOption {
  value: EntryFilter;
  label: string;
  entries: CheckedEntry[];
}

/** Returns the filters that select at least one of `allEntries`. */
export function buildFilterOptions(allEntries: readonly CheckedEntry[]): FilterOption[] {
  return listKeys(filters).flatMap((value) => {
    const entries = allEntries.filter(filters[value].includes);
    return entries.length > 0
      ? { value, label: `${filters[value].label} ${entries.length}`, entries }
      : [];
  });
}
