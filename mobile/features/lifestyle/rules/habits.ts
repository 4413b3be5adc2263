import { roundToDecimals, sumValues } from '@/lib/numbers';

import type { LifestyleLog } from '../schema';

export type Habit = 'sleep' | 'water' | 'stress' | 'sun';

interface HabitRule {
  label: string;
  field: 'sleepH' | 'waterL' | 'stress' | 'sunMin';
  unit: string;
  decimalCount: number;
  /** Divides the days into two groups for comparison. It is not a health recommendation. */
  threshold: number;
  adverseSide: 'below' | 'above';
  /** The smallest weekend difference worth reporting. */
  minDifference: number;
}

export const HABIT_RULES: Readonly<Record<Habit, HabitRule>> = {
  sleep: {
    label: 'Sleep',
    field: 'sleepH',
    unit: 'h',
    decimalCount: 1,
    threshold: 7,
    adverseSide: 'below',
    minDifference: 1,
  },
  water: {
    label: 'Water',
    field: 'waterL',
    unit: 'L',
    decimalCount: 1,
    threshold: 1.5,
    adverseSide: 'below',
    minDifference: 0.5,
  },
  stress: {
    label: 'Stress',
    field: 'stress',
    unit: 'of 5',
    decimalCount: 1,
    threshold: 3,
    adverseSide: 'above',
    minDifference: 1.5,
  },
  sun: {
    label: 'Sun',
    field: 'sunMin',
    unit: 'min',
    decimalCount: 0,
    threshold: 30,
    adverseSide: 'above',
    minDifference: 20,
  },
};

export function isAdverseDay(log: LifestyleLog, habit: Habit): boolean {
  const { field, threshold, adverseSide } = HABIT_RULES[habit];
  return adverseSide === 'below' ? log[field] < threshold : log[field] > threshold;
}

/** `logs` must not be empty. */
export function calculateAverage(logs: readonly LifestyleLog[], habit: Habit): number {
  const { field, decimalCount } = HABIT_RULES[habit];
  return roundToDecimals(sumValues(logs.map((log) => log[field])) / logs.length, decimalCount);
}

export function formatHabitValue(value: number, habit: Habit): string {
  return `${value} ${HABIT_RULES[habit].unit}`;
}
