import { formatCount, formatList } from '@/lib/text';

import { type CheckedEntry, getTextOnlySensitivities, isUnknown } from './checkEntries';

/** Returns one sentence for each sensitivity that the label hits. */
export function describeMatches(
  entries: readonly CheckedEntry[],
  sensitivities: readonly string[],
): string[] {
  return sensitivities.flatMap((sensitivity) => {
    const names = entries
      .filter(({ matchedSensitivities }) => matchedSensitivities.includes(sensitivity))
      .map(({ name }) => name);
    if (names.length === 0) return [];
    return `${formatList(names)} ${names.length === 1 ? 'matches' : 'match'} “${sensitivity}”.`;
  });
}

export function describeNoMatch(entries: readonly CheckedEntry[]): string {
  const unknownCount = entries.filter(isUnknown).length;
  const summary = `No match among ${formatCount(entries.length - unknownCount, 'recognized ingredient')}`;
  return unknownCount === 0 ? summary : `${summary}; ${unknownCount} not recognized`;
}

/** Returns one sentence for each part of the check that could only compare text. */
export function describeLimits(
  entries: readonly CheckedEntry[],
  sensitivities: readonly string[],
): string[] {
  const unknownCount = entries.filter(isUnknown).length;
  const limits = getTextOnlySensitivities(sensitivities).map(
    (sensitivity) => `“${sensitivity}” is not in our library, so it was matched as text only.`,
  );
  if (unknownCount === 0) return limits;
  return [
    `${formatCount(unknownCount, 'Unknown entry', 'Unknown entries')} may still be a concern.`,
    ...limits,
  ];
}
