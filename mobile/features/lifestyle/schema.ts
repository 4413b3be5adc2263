import { z } from 'zod';

import { concernLabels } from '@/constants/skin';
import { calendarDateSchema } from '@/lib/dates';
import { listKeys } from '@/lib/options';
import { defineCollection } from '@/store';

const lifestyleLogSchema = z.object({
  /** The same as `date`, so that a day has one log whichever phone made it. */
  id: z.string(),
  date: calendarDateSchema,
  sleepH: z.number().min(0).max(24),
  waterL: z.number().nonnegative(),
  stress: z.int().min(1).max(5),
  sunMin: z.number().nonnegative(),
  concerns: z.array(z.enum(listKeys(concernLabels))),
});

export type LifestyleLog = z.infer<typeof lifestyleLogSchema>;
export type LogValues = Omit<LifestyleLog, 'id' | 'date'>;

export const lifestyleLogCollection = defineCollection({
  name: 'lifestyleLogs',
  label: { singular: 'daily log', plural: 'daily logs' },
  schema: lifestyleLogSchema,
  setFields: ['concerns'],
});
