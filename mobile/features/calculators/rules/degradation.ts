import { clampValue, roundToDecimals, sumValues } from '@/lib/numbers';

export interface DegradationInputs {
  sunMin: number;
  age: number;
  /** An average from 1 to 5. */
  stress: number;
  sleepH: number;
  isSmoker: boolean;
}

export interface Degradation {
  score: number;
  band: 'Low' | 'Moderate' | 'High';
  /** The points that each factor adds to the score. */
  points: Record<'sun' | 'age' | 'stress' | 'sleep' | 'smoking', number>;
}

const MAX_SCORED_SUN_MINUTES = 60;
const FULL_SLEEP_HOURS = 8;

export function getDegradationBand(score: number): Degradation['band'] {
  if (score < 34) return 'Low';
  return score < 67 ? 'Moderate' : 'High';
}

export function calculateDegradation({
  sunMin,
  age,
  stress,
  sleepH,
  isSmoker,
}: DegradationInputs): Degradation {
  const points = {
    sun: 40 * Math.min(sunMin / MAX_SCORED_SUN_MINUTES, 1),
    age: 20 * clampValue((age - 20) / 60, 0, 1),
    stress: 15 * (stress / 5),
    sleep: (15 * Math.max(0, FULL_SLEEP_HOURS - sleepH)) / FULL_SLEEP_HOURS,
    smoking: isSmoker ? 10 : 0,
  };
  const score = roundToDecimals(clampValue(sumValues(Object.values(points)), 0, 100), 1);
  return { score, band: getDegradationBand(score), points };
}

/** Describes the one change that lowers the score most. */
export function describeBestChange(inputs: DegradationInputs): string {
  const sunMin = Math.max(0, Math.min(inputs.sunMin, MAX_SCORED_SUN_MINUTES) - 15);
  const changes = [
    {
      name:
        sunMin > 0
          ? `Cutting daily sun to ${roundToDecimals(sunMin, 1)} minutes`
          : 'Staying in the shade',
      fields: { sunMin },
    },
    { name: 'Not smoking', fields: { isSmoker: false } },
    { name: 'One level less stress', fields: { stress: Math.max(1, inputs.stress - 1) } },
    { name: 'One more hour of sleep', fields: { sleepH: inputs.sleepH + 1 } },
  ];
  const { score } = calculateDegradation(inputs);
  const [bestChange] = changes
    .map(({ name, fields }) => ({
      name,
      reduction: roundToDecimals(score - calculateDegradation({ ...inputs, ...fields }).score, 1),
    }))
    .filter(({ reduction }) => reduction > 0)
    .sort((left, right) => right.reduction - left.reduction);
  return bestChange
    ? `${bestChange.name} would lower your score by ${bestChange.reduction}.`
    : 'These habits give the lowest score for your age.';
}
