import { z } from 'zod';

import { concernLabels, contraindicationLabels, skinTypeLabels } from '@/constants/skin';
import { stateNames } from '@/constants/states';
import { calendarDateSchema } from '@/lib/dates';
import { listKeys } from '@/lib/options';
import { defineCollection } from '@/store';

/** The profile's id, and the owner id of the user's own photos and routines. */
export const ME_ID = 'me';

export const careerStageLabels = {
  student: 'Student',
  licensed: 'Licensed',
  master: 'Master',
  instructor: 'Instructor',
  consultant: 'Consultant',
} as const;

/** Null means that the question was never answered, which is different from an empty list. */
export const skinProfileSchema = z.object({
  skinType: z.enum(listKeys(skinTypeLabels)).nullable(),
  concerns: z.array(z.enum(listKeys(concernLabels))),
  sensitivities: z.array(z.string()).nullable(),
  contraindications: z.array(z.enum(listKeys(contraindicationLabels))).nullable(),
});

export const profileSchema = skinProfileSchema.extend({
  id: z.literal(ME_ID),
  path: z.enum(['professional', 'personal']),
  careerStage: z.enum(listKeys(careerStageLabels)).nullable(),
  state: z.enum(listKeys(stateNames)).nullable(),
  name: z.string(),
  licenseNumber: z.string(),
  licenseExpiry: calendarDateSchema.nullable(),
});

export type CareerStage = keyof typeof careerStageLabels;
export type SkinProfile = z.infer<typeof skinProfileSchema>;
export type Profile = z.infer<typeof profileSchema>;

export const EMPTY_SKIN_PROFILE: SkinProfile = {
  skinType: null,
  concerns: [],
  sensitivities: null,
  contraindications: null,
};

export const DEFAULT_PROFILE: Profile = {
  ...EMPTY_SKIN_PROFILE,
  id: ME_ID,
  path: 'personal',
  careerStage: null,
  state: null,
  name: '',
  licenseNumber: '',
  licenseExpiry: null,
};

export const profileCollection = defineCollection({
  name: 'profile',
  schema: profileSchema,
  setFields: ['concerns', 'sensitivities', 'contraindications'],
});
