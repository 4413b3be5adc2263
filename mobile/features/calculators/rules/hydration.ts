import { formatFluidOunces } from '@/lib/fluidOunces';
import { clampValue, roundToDecimals, sumValues } from '@/lib/numbers';

import type { CalculatorInputs } from '../schema';

export const KG_PER_POUND = 0.45359237;
const MIN_LITERS = 1.5;
const MAX_LITERS = 4.5;
const LIFE_STAGE_LITERS = { neither: 0, pregnant: 0.3, nursing: 0.7 };

type UnitSystem = CalculatorInputs['unitSystem'];

export interface HydrationInputs {
  weightKg: number;
  exerciseMinutes: number;
  isHot: boolean;
  lifeStage: keyof typeof LIFE_STAGE_LITERS;
}

export interface HydrationNeed {
  liters: number;
  /** True when the parts add up to more or less than the range allows. */
  isLimited: boolean;
  /** The liters that each factor adds. */
  parts: Record<'weight' | 'exercise' | 'heat' | 'lifeStage', number>;
}

export function calculateHydrationNeed({
  weightKg,
  exerciseMinutes,
  isHot,
  lifeStage,
}: HydrationInputs): HydrationNeed {
  const parts = {
    weight: roundToDecimals(0.028 * weightKg, 2),
    exercise: 0.5 * (exerciseMinutes / 60),
    heat: isHot ? 0.5 : 0,
    lifeStage: LIFE_STAGE_LITERS[lifeStage],
  };
  const totalLiters = roundToDecimals(sumValues(Object.values(parts)), 2);
  const liters = clampValue(totalLiters, MIN_LITERS, MAX_LITERS);
  return { liters, isLimited: liters !== totalLiters, parts };
}

export function formatVolume(liters: number, unitSystem: UnitSystem): string {
  return unitSystem === 'us' ? formatFluidOunces(liters) : `${roundToDecimals(liters, 2)} L`;
}

export function describeExerciseChange(inputs: HydrationInputs, unitSystem: UnitSystem): string {
  const need = calculateHydrationNeed(inputs);
  const activeNeed = calculateHydrationNeed({
    ...inputs,
    exerciseMinutes: inputs.exerciseMinutes + 30,
  });
  return need.isLimited || activeNeed.liters === need.liters
    ? `The estimate stays between ${formatVolume(MIN_LITERS, unitSystem)} and ${formatVolume(MAX_LITERS, unitSystem)}, whatever the parts add up to.`
    : `30 more minutes of exercise would add ${formatVolume(activeNeed.liters - need.liters, unitSystem)}.`;
}
