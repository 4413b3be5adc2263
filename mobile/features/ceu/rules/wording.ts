import { sumShortfalls } from './progress';
import { stateNames } from '@/constants/states';
import type { Profile } from '@/features/profile';
import { formatCalendarDate } from '@/lib/dates';
import { roundToDecimals } from '@/lib/numbers';
import { formatCount, formatList } from '@/lib/text';

import { formatPeriod } from './periods';
import { type CeuSummary, getLicenseType, type StateRule } from './summary';

export function formatHours(hours: number): string {
  return formatCount(hours, 'hour');
}

export function formatCourseHours(hours: number, isAccredited: boolean): string {
  return formatCount(hours, isAccredited ? 'CEU hour' : 'study hour');
}

export function getStateName({ state }: Profile): string {
  return state ? stateNames[state] : 'No home state';
}

export function formatLicenseType(profile: Profile): string {
  return `${getStateName(profile)} · ${getLicenseType(profile)}`;
}

export function formatSummaryPeriod({ period }: CeuSummary): string {
  return period ? formatPeriod(period) : 'Total to date';
}

export function formatSource({ citation, sourceUrl, sourceKind, sourceYear }: StateRule): string {
  const siteName = sourceUrl.replace(/^https?:\/\/(www\d?\.)?([^/]+).*$/, '$2');
  const name = sourceKind === 'official' ? (citation ?? siteName) : `${siteName} (unofficial)`;
  return `${name}, ${sourceYear ?? 'undated'}`;
}

export function getHeadline(summary: CeuSummary): string {
  const { requirement, gap, shortfalls, needsConfirmation, profile } = summary;
  if (!requirement) return 'No state rule on file';
  if (gap > 0) return `${formatHours(gap)} to go`;
  if (shortfalls.length > 0)
    return `Still needed: ${formatList(shortfalls.map(({ label }) => label))}`;
  if (needsConfirmation) return 'Confirm your requirement';
  if (requirement.hoursRequired === 0) return 'No hours required';
  return profile.licenseExpiry ? 'Required hours logged' : 'Add your expiration date';
}

/** Returns null unless the headline's gap is less than the hours that the user must still take. */
export function formatGapCaveat(summary: CeuSummary): string | null {
  const shortfallHours = sumShortfalls(summary);
  return summary.gap > 0 && shortfallHours > summary.gap
    ? `Required topics still need ${formatHours(shortfallHours)}`
    : null;
}

export function formatRenewalDate({ profile, daysUntilExpiry }: CeuSummary): string {
  if (profile.licenseExpiry === null || daysUntilExpiry === null) return 'No expiration date yet';
  if (daysUntilExpiry < 0) return 'Did you renew?';
  return `Renews ${formatCalendarDate(profile.licenseExpiry)}`;
}

export function formatCountdown(daysUntilExpiry: number): string {
  return daysUntilExpiry === 0
    ? 'Your license expires today.'
    : `${formatCount(daysUntilExpiry, 'day')} left to renew.`;
}

/** Returns an empty string when every category minimum is met. */
export function formatShortfalls({ shortfalls }: CeuSummary): string {
  if (shortfalls.length === 0) return '';
  const items = shortfalls.map(({ label, missingHours }) => {
    // Only a capitalized word is lowered, so "OSHA" and "HIV/AIDS" stay as they are.
    const name = label.replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase());
    return `${formatHours(missingHours)} of ${name}`;
  });
  return `You still need ${formatList(items)}.`;
}

/** The figures in the ring. Study hours count toward a personal goal, and toward nothing else. */
export function getRingHours(summary: CeuSummary): { hours: number; targetHours: number | null } {
  const { earnedHours, studyHours, goalHours, requirement } = summary;
  return goalHours === null
    ? { hours: earnedHours, targetHours: requirement?.hoursRequired || null }
    : { hours: roundToDecimals(earnedHours + studyHours, 2), targetHours: goalHours };
}
