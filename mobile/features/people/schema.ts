import { z } from 'zod';

import { skinProfileSchema } from '@/features/profile';
import { calendarDateSchema, timestampSchema } from '@/lib/dates';
import { defineCollection } from '@/store';

const clientSchema = skinProfileSchema.extend({
  id: z.string(),
  displayName: z.string().min(1),
  notes: z.string(),
  /** The day on which the client agreed to photos, or null without consent. */
  photoConsentDate: calendarDateSchema.nullable(),
  createdAt: timestampSchema,
});

export type Client = z.infer<typeof clientSchema>;

export const clientCollection = defineCollection({
  name: 'clients',
  schema: clientSchema,
  label: { singular: 'client', plural: 'clients' },
  textFields: ['notes'],
  setFields: ['concerns', 'sensitivities', 'contraindications'],
});
