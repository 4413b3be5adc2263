import type { Profile } from '@/features/profile';
import type { ApiSchemas } from '@/lib/api';
import { type CalendarDate, countDaysBetween } from '@/lib/dates';

import type { CeuEntry, OwnRequirement, Requirement } from '../schema';
import { isStudyEntry } from './accreditation';
import { getRenewalPeriod, isInPeriod, type RenewalPeriod } from './periods';
import { calculateCeuProgress, type CeuProgress, sumHours } from './progress';

export type StateRule = ApiSchemas['StateRequirement'];
export type LicenseType = 'esthetician' | 'master' | 'instructor';

export interface CeuInputs {
  profile: Profile;
  entries: readonly CeuEntry[];
  stateRule: StateRule | undefined;
  ownRequirement: OwnRequirement | undefined;
  goalHours: number | null;
  today: CalendarDate;
}

export interface CeuSummary extends CeuProgress {
  profile: Profile;
  stateRule: StateRule | undefined;
  /** Undefined when the state has no rule on file and the user has entered none. */
  requirement: Requirement | undefined;
  isOwnRequirement: boolean;
  /** State rules describe the basic license, so a master or instructor must confirm their own. */
  needsConfirmation: boolean;
  /** Null when no rule gives the period's length. Then every entry is included. */
  period: RenewalPeriod | null;
  /** Negative after expiry, and null without an expiry date. */
  daysUntilExpiry: number | null;
  /** Null where hours are required. */
  goalHours: number | null;
  /** Each list is ordered newest first. */
  countedEntries: CeuEntry[];
  studyEntries: CeuEntry[];
  entriesAfterExpiry: CeuEntry[];
  studyHours: number;
}

export function getLicenseType({ careerStage }: Profile): LicenseType {
  return careerStage === 'master' || careerStage === 'instructor' ? careerStage : 'esthetician';
}

/** An own requirement holds for one license type in one state. */
export function getOwnRequirementId(profile: Profile): string {
  return `${profile.state}-${getLicenseType(profile)}`;
}

export function getPeriod(
  inputs: CeuInputs,
  requirement: Requirement,
  periodIndex: number,
): RenewalPeriod {
  const endDate = inputs.profile.licenseExpiry ?? inputs.today;
  return getRenewalPeriod(endDate, requirement.periodMonths, periodIndex);
}

function findOwnRequirement(inputs: CeuInputs, periodIndex: number): OwnRequirement | undefined {
  const { ownRequirement } = inputs;
  if (!ownRequirement) return undefined;
  const { effectiveDate, isRecurring } = ownRequirement;
  const period = getPeriod(inputs, ownRequirement, periodIndex);
  const isInEffect = isRecurring ? effectiveDate <= period.end : isInPeriod(effectiveDate, period);
  return isInEffect ? ownRequirement : undefined;
}

/** Summarizes the current period, or the one `periodIndex` periods before it. */
export function buildCeuSummary(inputs: CeuInputs, periodIndex = 0): CeuSummary {
  const { profile, stateRule, today } = inputs;
  const { licenseExpiry, state } = profile;
  const ownRequirement = findOwnRequirement(inputs, periodIndex);
  const requirement = ownRequirement ?? stateRule;
  // Every period has the current one's length, so that each entry falls in exactly one.
  const currentRequirement = findOwnRequirement(inputs, 0) ?? stateRule;
  const period = currentRequirement ? getPeriod(inputs, currentRequirement, periodIndex) : null;

  const entries = sortNewestFirst(
    inputs.entries.filter(({ date }) => !period || isInPeriod(date, period)),
  );
  const countedEntries = entries.filter((entry) => !isStudyEntry(entry, state));
  const studyEntries = entries.filter((entry) => isStudyEntry(entry, state));

  return {
    ...calculateCeuProgress(countedEntries, requirement),
    profile,
    stateRule,
    requirement,
    isOwnRequirement: ownRequirement !== undefined,
    needsConfirmation: !ownRequirement && getLicenseType(profile) !== 'esthetician',
    period,
    daysUntilExpiry: licenseExpiry === null ? null : countDaysBetween(today, licenseExpiry),
    goalHours: requirement?.hoursRequired ? null : inputs.goalHours,
    countedEntries,
    studyEntries,
    entriesAfterExpiry:
      period && periodIndex === 0
        ? sortNewestFirst(inputs.entries.filter(({ date }) => date > period.end))
        : [],
    studyHours: sumHours(studyEntries),
  };
}

export interface EarlierPeriod {
  periodIndex: number;
  period: RenewalPeriod;
  entryCount: number;
  earnedHours: number;
}

/** Returns the earlier periods that have entries, newest first. */
export function listEarlierPeriods(inputs: CeuInputs): EarlierPeriod[] {
  const earlierPeriods: EarlierPeriod[] = [];
  for (let periodIndex = 1; ; periodIndex += 1) {
    const { period, countedEntries, studyEntries, earnedHours } = buildCeuSummary(
      inputs,
      periodIndex,
    );
    if (!period || inputs.entries.every(({ date }) => date > period.end)) return earlierPeriods;
    const entryCount = countedEntries.length + studyEntries.length;
    if (entryCount > 0) earlierPeriods.push({ periodIndex, period, entryCount, earnedHours });
  }
}

function sortNewestFirst(entries: CeuEntry[]): CeuEntry[] {
  return entries.sort((left, right) =>
    left.date > right.date ? -1 : Number(left.date < right.date),
  );
}
