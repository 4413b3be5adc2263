import { z } from 'zod';

import { addSensitivities, findIngredient, splitSensitivities } from '@/lib/ingredients';

import type { Step } from '../schema';

export const MAX_PRODUCT_LENGTH = 80;
export const MAX_INSTRUCTIONS_LENGTH = 160;
export const MAX_TYPED_ACTIVES_LENGTH = 120;

export const stepFormSchema = z.object({
  product: z.string().trim().min(1, 'Enter a product, such as “Gel cleanser”.'),
  time: z.enum(['am', 'pm']),
  action: z.string(),
  weekdays: z.array(z.number()).min(1, 'Pick at least one day.'),
  startDate: z.string().nullable(),
  actives: z.array(z.string()),
  /** Text still in the actives input, which is saved too. */
  typedActives: z.string(),
  labelIngredients: z.array(z.string()),
  instructions: z.string().trim(),
});

export type StepFormValues = z.infer<typeof stepFormSchema>;

/** Adds each name in `text`, as its INCI name where the library has one. */
export function addActives(actives: readonly string[], text: string): string[] {
  const names = splitSensitivities(text).map((name) => findIngredient(name)?.inci ?? name);
  return addSensitivities(actives, names);
}

/** The generator's reason is dropped when the actives that it explains have changed. */
export function applyStepForm(step: Step, { typedActives, ...fields }: StepFormValues): Step {
  const actives = addActives(fields.actives, typedActives);
  const isReasonValid = step.actives.every((active) => actives.includes(active));
  return { ...step, ...fields, actives, reason: isReasonValid ? step.reason : '' };
}
