import type { SkinProfile } from '@/features/profile';
import { type Product, routineRules, type Treatment } from '@/lib/routineRules';

import type { Step, TimeOfDay } from '../schema';
import { classifyStep, findSensitivityMatch } from './actives';
import { createStep } from './createStep';
import { EVERY_DAY } from './weekdays';

const MIN_SUGGESTED_BENEFIT = 2;
const MAX_SUGGESTION_COUNT = 3;

function isSuitable(
  { skinTypes, forConcern, avoidWith = [] }: Product,
  { skinType, concerns, contraindications }: SkinProfile,
): boolean {
  return (
    (!skinTypes || skinTypes.some((type) => type === skinType)) &&
    (!forConcern || concerns.some((concern) => concern === forConcern)) &&
    !contraindications?.some((contraindication) => avoidWith.includes(contraindication))
  );
}

/** Returns a cleanser and a moisturizer for both times of day, and a morning sunscreen. */
export function suggestBasicSteps(profile: SkinProfile): Step[] {
  const { cleansers, moisturizers, sunscreens } = routineRules;
  const suggestSteps = (time: TimeOfDay, optionLists: Product[][]): Step[] =>
    optionLists
      .flatMap((options) => options.find((option) => isSuitable(option, profile)) ?? [])
      .map(({ name, action }) => createStep(time, { product: name, action }));

  return [
    ...suggestSteps('am', [cleansers, moisturizers, sunscreens]),
    ...suggestSteps('pm', [cleansers, moisturizers]),
  ];
}

function convertTreatment(treatment: Treatment): Step {
  const { name, action, actives, reason, instructions, times, weekdays = EVERY_DAY } = treatment;
  const time = times[0] === 'am' ? 'am' : 'pm';
  return createStep(time, { product: name, action, actives, reason, instructions, weekdays });
}

/** Returns treatments for the person's concerns that are neither strong nor in any safety class. */
export function suggestMildTreatments(profile: SkinProfile): Step[] {
  const sumBenefits = ({ benefits }: Treatment): number =>
    profile.concerns.reduce((sum, concern) => sum + (benefits[concern] ?? 0), 0);

  return routineRules.treatments
    .filter((treatment) => !treatment.isStrong && isSuitable(treatment, profile))
    .filter((treatment) => sumBenefits(treatment) >= MIN_SUGGESTED_BENEFIT)
    .sort((left, right) => sumBenefits(right) - sumBenefits(left))
    .map(convertTreatment)
    .filter((step) => classifyStep(step).classes.size === 0)
    .filter((step) => !profile.sensitivities?.some((text) => findSensitivityMatch(step, text)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
