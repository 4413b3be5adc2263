import type { SkinProfile } from '@/features/profile';
import { createId } from '@/lib/ids';
import { type BasicProduct, routineRules } from '@/lib/routineRules';

import type { Step, TimeOfDay } from '../schema';
import { EVERY_DAY } from './weekdays';

export function createStep(time: TimeOfDay, fields: Partial<Step> = {}): Step {
  return {
    id: createId(),
    time,
    product: '',
    action: 'Apply',
    weekdays: EVERY_DAY,
    startDate: null,
    actives: [],
    labelIngredients: [],
    instructions: '',
    reason: '',
    ...fields,
  };
}

/** Returns a cleanser and a moisturizer for both times of day, and a morning sunscreen. */
export function suggestBasicSteps({
  skinType,
  concerns,
}: Pick<SkinProfile, 'skinType' | 'concerns'>): Step[] {
  const { cleansers, moisturizers, sunscreens } = routineRules;
  const isSuitable = ({ skinTypes, forConcern }: BasicProduct): boolean =>
    (!skinTypes || skinTypes.some((type) => type === skinType)) &&
    (!forConcern || concerns.some((concern) => concern === forConcern));
  const suggestSteps = (time: TimeOfDay, optionLists: BasicProduct[][]): Step[] =>
    optionLists
      .flatMap((options) => options.find(isSuitable) ?? [])
      .map(({ name, action }) => createStep(time, { product: name, action }));

  return [
    ...suggestSteps('am', [cleansers, moisturizers, sunscreens]),
    ...suggestSteps('pm', [cleansers, moisturizers]),
  ];
}
