import { roundToDecimals, sumValues } from '@/lib/numbers';
import { listKeys } from '@/lib/options';

import { type CeuCategory, categoryLabels } from '../categories';
import type { CeuEntry, Requirement } from '../schema';

export interface CategoryProgress {
  label: string;
  earnedHours: number;
  /** 0 for a category with no minimum. */
  requiredHours: number;
}

export interface CeuProgress {
  earnedHours: number;
  gap: number;
  categories: CategoryProgress[];
  shortfalls: { label: string; missingHours: number }[];
}

export function sumHours(entries: readonly { hours: number }[]): number {
  return roundToDecimals(sumValues(entries.map((entry) => entry.hours)), 2);
}

/** Can exceed the gap, because elective hours fill no category minimum. */
export function sumShortfalls({ shortfalls }: CeuProgress): number {
  return sumHours(shortfalls.map(({ missingHours }) => ({ hours: missingHours })));
}

function subtractHours(hours: number, subtractedHours: number): number {
  return Math.max(0, roundToDecimals(hours - subtractedHours, 2));
}

function sumHoursByTopic(entries: readonly CeuEntry[]): Map<CeuCategory, number> {
  return new Map(
    listKeys(categoryLabels).map((topic) => [
      topic,
      sumHours(entries.filter((entry) => entry.category === topic)),
    ]),
  );
}

/** Fills each minimum from its topics. An hour that fills one minimum cannot fill another. */
function allocateMinimums(
  entries: readonly CeuEntry[],
  minimums: Requirement['categoryMins'],
): CategoryProgress[] {
  const availableHours = sumHoursByTopic(entries);
  return minimums.map(({ category, hours, topics }) => {
    let missingHours = hours;
    for (const topic of topics) {
      const topicHours = availableHours.get(topic) ?? 0;
      availableHours.set(topic, subtractHours(topicHours, missingHours));
      missingHours = subtractHours(missingHours, topicHours);
    }
    return {
      label: category,
      earnedHours: subtractHours(hours, missingHours),
      requiredHours: hours,
    };
  });
}

function listTopicHours(entries: readonly CeuEntry[]): CategoryProgress[] {
  return [...sumHoursByTopic(entries)]
    .filter(([, earnedHours]) => earnedHours > 0)
    .map(([topic, earnedHours]) => ({
      label: categoryLabels[topic],
      earnedHours,
      requiredHours: 0,
    }));
}

/** `entries` are those of one period that count in the user's state. */
export function calculateCeuProgress(
  entries: readonly CeuEntry[],
  requirement: Requirement | undefined,
): CeuProgress {
  const earnedHours = sumHours(entries);
  const gap = subtractHours(requirement?.hoursRequired ?? 0, earnedHours);
  if (!requirement || requirement.categoryMins.length === 0) {
    return { earnedHours, gap, categories: listTopicHours(entries), shortfalls: [] };
  }

  const minimums = allocateMinimums(entries, requirement.categoryMins);
  const electives = {
    label: 'Any topic',
    earnedHours: subtractHours(
      earnedHours,
      sumValues(minimums.map((minimum) => minimum.earnedHours)),
    ),
    requiredHours: subtractHours(requirement.hoursRequired, sumHours(requirement.categoryMins)),
  };
  const hasElectives = electives.earnedHours > 0 || electives.requiredHours > 0;
  return {
    earnedHours,
    gap,
    categories: hasElectives ? [...minimums, electives] : minimums,
    shortfalls: minimums
      .map(({ label, requiredHours, earnedHours }) => ({
        label,
        missingHours: subtractHours(requiredHours, earnedHours),
      }))
      .filter(({ missingHours }) => missingHours > 0),
  };
}
