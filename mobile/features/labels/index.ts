export { type CheckedEntry, checkEntries } from './checkEntries';
export { labelsFeature } from './feature';
export { useLabelScans } from './hooks/useLabelScans';
export { type LabelEntry, type LabelScan, labelScanCollection } from './schema';
