import { z } from 'zod';

import { getPersonParent } from '@/features/people';
import { calendarDateSchema } from '@/lib/dates';
import { defineCollection } from '@/store';

/** The part of a step that a day's checklist needs. */
export const scheduledStepSchema = z.object({
  id: z.string(),
  time: z.enum(['am', 'pm']),
  product: z.string().min(1),
  action: z.string(),
  /** Ascending, with 0 for Sunday. */
  weekdays: z.array(z.number().int().min(0).max(6)).min(1),
  /** The step is not due before this day. */
  startDate: calendarDateSchema.nullable(),
});

const stepSchema = scheduledStepSchema.extend({
  /** INCI names, or the typed text of a name that the library lacks. */
  actives: z.array(z.string()),
  /** The full ingredient list, copied from a label scan. */
  labelIngredients: z.array(z.string()),
  instructions: z.string(),
  /** Why the generator chose the step. Empty for the user's own steps. */
  reason: z.string(),
});

const reminderTimeSchema = z.iso.time({ precision: -1 }).nullable();

const routineSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string().min(1),
  /** In order of use within each time of day. */
  steps: z.array(stepSchema),
  generated: z.boolean(),
  notes: z.array(z.string()),
  botanicalOptions: z.array(stepSchema),
  reminderTimes: z.object({ am: reminderTimeSchema, pm: reminderTimeSchema }),
  isPaused: z.boolean(),
  createdDate: calendarDateSchema,
});

/** What one of the user's routines scheduled until it was edited, paused or deleted. */
const pastScheduleSchema = z.object({
  id: z.string(),
  routineId: z.string(),
  routineCreatedDate: calendarDateSchema,
  /** The first day on which `steps` no longer apply. */
  endDate: calendarDateSchema,
  steps: z.array(scheduledStepSchema),
});

const completionSchema = z.object({
  /** The day, so that every phone writes to the same record. */
  id: calendarDateSchema,
  stepIds: z.array(z.string()),
  /** Positive east of Greenwich. */
  utcOffsetMinutes: z.number(),
});

export type ScheduledStep = z.infer<typeof scheduledStepSchema>;
export type Step = z.infer<typeof stepSchema>;
export type TimeOfDay = Step['time'];
export type Routine = z.infer<typeof routineSchema>;
export type RoutineDraft = Pick<Routine, 'steps' | 'generated' | 'notes' | 'botanicalOptions'>;
export type PastSchedule = z.infer<typeof pastScheduleSchema>;
export type Completion = z.infer<typeof completionSchema>;

export const routineCollection = defineCollection({
  name: 'routines',
  schema: routineSchema,
  label: { singular: 'routine', plural: 'routines' },
  getParent: (routine) => getPersonParent(routine.ownerId),
});

export const pastScheduleCollection = defineCollection({
  name: 'pastSchedules',
  schema: pastScheduleSchema,
});

export const completionCollection = defineCollection({
  name: 'routineCompletions',
  schema: completionSchema,
  label: { singular: 'day of routine history', plural: 'days of routine history' },
  setFields: ['stepIds'],
});
