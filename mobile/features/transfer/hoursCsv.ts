import { type CeuEntry, getCategoryLabel } from '@/features/ceu';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

function describeType({ source, accreditationNo }: CeuEntry): string {
  if (source === 'external') return 'Outside course';
  return accreditationNo === null ? 'Study hours (not accredited)' : 'Accredited Lamella course';
}

const columns: Record<string, (entry: CeuEntry) => string> = {
  Date: (entry) => entry.date,
  Title: (entry) => entry.title,
  Provider: (entry) => entry.provider,
  Hours: (entry) => String(entry.hours),
  Category: (entry) => getCategoryLabel(entry.category),
  Type: describeType,
  'Accreditation number': (entry) => entry.accreditationNo ?? '',
  'Accredited in': (entry) => entry.accreditedStates.join(' '),
  'Certificate photo': (entry) => entry.certificatePhotoUri ?? '',
};

/** Quotes a cell, with an apostrophe before text that a spreadsheet would evaluate as a formula. */
function formatCell(text: string): string {
  const literal = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/.test(text) ? `'${text}` : text;
  return `"${literal.replaceAll('"', '""')}"`;
}

/** Returns an RFC 4180 table of `entries`, oldest first. */
export function formatHoursCsv(entries: readonly CeuEntry[]): string {
  const rows = [...entries]
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date))
    .map((entry) => Object.values(columns).map((getText) => getText(entry)));
  const lines = [Object.keys(columns), ...rows].map(
    (row) => `${row.map(formatCell).join(',')}\r\n`,
  );
  return BYTE_ORDER_MARK + lines.join('');
}
