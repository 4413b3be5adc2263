import { z } from 'zod';

import { calendarDateSchema } from '@/lib/dates';
import { listKeys } from '@/lib/options';
import { photoPathSchema } from '@/lib/photoFiles';
import { defineCollection } from '@/store';

import { categoryLabels } from './categories';

export const MIN_ENTRY_HOURS = 0.25;
export const MAX_ENTRY_HOURS = 40;

export const categorySchema = z.enum(listKeys(categoryLabels));

const ceuEntrySchema = z.object({
  id: z.string(),
  source: z.enum(['app', 'external']),
  courseId: z.string().nullable(),
  title: z.string(),
  provider: z.string(),
  hours: z.number().min(MIN_ENTRY_HOURS).max(MAX_ENTRY_HOURS),
  category: categorySchema,
  date: calendarDateSchema,
  certificatePhotoUri: photoPathSchema.nullable(),
  certificateRemoteKey: z.string().nullable(),
  /** The course's accreditation as it stood at the pass. An outside entry has none. */
  accreditationNo: z.string().nullable(),
  accreditedStates: z.array(z.string()),
});

const ownRequirementSchema = z.object({
  /** See `getOwnRequirementId`. */
  id: z.string(),
  hoursRequired: z.number().nonnegative(),
  periodMonths: z.int().positive(),
  categoryMins: z.array(
    z.object({
      category: z.string(),
      hours: z.number().positive(),
      topics: z.array(categorySchema),
    }),
  ),
  /** A day in the first period to which the requirement applies. */
  effectiveDate: calendarDateSchema,
  /** False for an exception that ends with its period, such as a first renewal. */
  isRecurring: z.boolean(),
});

const ceuSettingsSchema = z.object({
  id: z.string(),
  goalHours: z.number().positive().nullable(),
  hasRenewalReminders: z.boolean(),
});

export type CeuEntry = z.infer<typeof ceuEntrySchema>;
export type OwnRequirement = z.infer<typeof ownRequirementSchema>;
export type CeuSettings = z.infer<typeof ceuSettingsSchema>;
export type Requirement = Pick<OwnRequirement, 'hoursRequired' | 'periodMonths' | 'categoryMins'>;

export const DEFAULT_CEU_SETTINGS: CeuSettings = {
  id: 'me',
  goalHours: null,
  hasRenewalReminders: true,
};

export const ceuEntryCollection = defineCollection({
  name: 'ceuEntries',
  label: { singular: 'completed course', plural: 'completed courses' },
  schema: ceuEntrySchema,
  photoFields: { uri: 'certificatePhotoUri', remoteKey: 'certificateRemoteKey' },
});

/** Hours that the user confirmed, or entered in place of the state's rule. */
export const ownRequirementCollection = defineCollection({
  name: 'ownRequirements',
  schema: ownRequirementSchema,
});

export const ceuSettingsCollection = defineCollection({
  name: 'ceuSettings',
  schema: ceuSettingsSchema,
});
