import fc from 'fast-check';

import { buildCeuEntry, buildCourseEntry } from '@/test/builders/ceu';

import { formatHoursCsv } from './hoursCsv';

const COLUMN_COUNT = 9;

function parseCells(csv: string) {
  return [...csv.matchAll(/"((?:[^"]|"")*)"(?:,|\r\n)/g)].map(([, text]) =>
    text!.replaceAll('""', '"'),
  );
}

function formatTitleCell(title: string) {
  return parseCells(formatHoursCsv([buildCeuEntry({ title })]))[COLUMN_COUNT + 1];
}

describe('formatHoursCsv', () => {
  it('starts with a byte order mark and the column names', () => {
    expect(formatHoursCsv([])).toMatch(/^\uFEFF"Date","Title","Provider","Hours",.*\r\n$/);
  });

  it('lists the oldest entry first', () => {
    const entries = [buildCeuEntry({ date: '2026-11-12' }), buildCeuEntry({ date: '2025-03-01' })];
    expect(parseCells(formatHoursCsv(entries))[COLUMN_COUNT]).toBe('2025-03-01');
  });

  it('marks study hours as not accredited', () => {
    expect(formatHoursCsv([buildCourseEntry({ accreditationNo: null })])).toContain(
      'Study hours (not accredited)',
    );
  });

  it.each(['=1+1', '+1 workshop', '-10% peels', '@home care', '  =SUM(D:D)'])(
    'keeps %j from becoming a formula',
    (title) => {
      expect(formatTitleCell(title)).toBe(`'${title}`);
    },
  );

  it('keeps quotes, commas and line breaks inside their cell', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom('"', ',', ';', '\n', '\r', 'é') }),
        (suffix) => {
          expect(formatTitleCell(`Peels${suffix}`)).toBe(`Peels${suffix}`);
        },
      ),
    );
  });
});
