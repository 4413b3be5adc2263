import { useMemo } from 'react';

import { useRecords } from '@/store';

import { type LabelScan, labelScanCollection } from '../schema';

/** Returns the saved scans, newest first. */
export function useLabelScans(): readonly LabelScan[] {
  const scans = useRecords(labelScanCollection);
  return useMemo(
    () =>
      [...scans].sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt)),
    [scans],
  );
}
