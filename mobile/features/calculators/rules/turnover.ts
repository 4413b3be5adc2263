import { addCalendarDays, type CalendarDate, formatCalendarDate } from '@/lib/dates';

export interface TurnoverRange {
  ageLabel: string;
  minDays: number;
  maxDays: number;
}

export const TURNOVER_RANGES = {
  young: { ageLabel: 'Under 20', minDays: 21, maxDays: 28 },
  adult: { ageLabel: '20 to 49', minDays: 28, maxDays: 42 },
  mature: { ageLabel: '50 and over', minDays: 42, maxDays: 84 },
} satisfies Record<string, TurnoverRange>;

export function getTurnoverRange(age: number): TurnoverRange {
  if (age < 20) return TURNOVER_RANGES.young;
  return age < 50 ? TURNOVER_RANGES.adult : TURNOVER_RANGES.mature;
}

/** Formats the dates by which a routine begun on `startDate` has had one cycle. */
export function formatCycleEnd(
  { minDays, maxDays }: TurnoverRange,
  startDate: CalendarDate,
): string {
  return [minDays, maxDays]
    .map((dayCount) => formatCalendarDate(addCalendarDays(startDate, dayCount), 'MMM d'))
    .join(' – ');
}
