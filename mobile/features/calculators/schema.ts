import { z } from 'zod';

import { defineCollection } from '@/store';

const calculatorInputsSchema = z.object({
  id: z.string(),
  age: z.number(),
  isSmoker: z.boolean(),
  weightKg: z.number(),
  unitSystem: z.enum(['us', 'metric']),
});

export type CalculatorInputs = z.infer<typeof calculatorInputsSchema>;

/** Values last entered in the calculators, which may be a what-if and so are not backed up. */
export const calculatorInputsCollection = defineCollection({
  name: 'calculatorInputs',
  schema: calculatorInputsSchema,
  isLocalOnly: true,
});
