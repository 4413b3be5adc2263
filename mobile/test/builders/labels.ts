import type { LabelEntry, LabelScan } from '@/features/labels';

export function buildLabelEntry(inci: string, overrides: Partial<LabelEntry> = {}): LabelEntry {
  return {
    text: inci,
    inci,
    function: 'Emollient',
    flags: [],
    comedogenic: null,
    isCorrected: false,
    isOptional: false,
    ...overrides,
  };
}

export function buildUnknownEntry(text: string): LabelEntry {
  return buildLabelEntry(text, { inci: null, function: 'Unknown' });
}

export function buildLabelScan(overrides: Partial<LabelScan> = {}): LabelScan {
  return {
    id: 'scan-barrier-cream',
    productName: 'Daily barrier cream',
    personId: 'me',
    ingredients: [buildLabelEntry('Aqua'), buildLabelEntry('Glycerin'), buildLabelEntry('Parfum')],
    createdAt: '2026-09-12T17:00:00.000Z',
    ...overrides,
  };
}
