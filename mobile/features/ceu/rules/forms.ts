import { z } from 'zod';

import { type CalendarDate, calendarDateSchema } from '@/lib/dates';
import { parseDecimal, roundToDecimals } from '@/lib/numbers';

import { categorySchema, MAX_ENTRY_HOURS, MIN_ENTRY_HOURS } from '../schema';
import { sumHours } from './progress';

const MAX_TITLE_LENGTH = 150;
const MAX_REQUIRED_HOURS = 200;

/** Reads "2.5", "2,5" and "2.5 hours" alike. */
function createHoursSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const rangeMessage = `Enter between ${minimum} and ${maximum} hours.`;
  return z
    .string()
    .transform((text) => parseDecimal(text.replace(/\s*(h|hrs?|hours?)\.?\s*$/i, '')))
    .pipe(
      z
        .number('Enter the hours as a number, such as 2.5.')
        .min(minimum, rangeMessage)
        .max(maximum, rangeMessage)
        .refine((hours) => hours === roundToDecimals(hours, 2), 'Use at most two decimal places.'),
    );
}

function createNameSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`);
}

const entryFormSchema = z.object({
  title: createNameSchema('Enter the course title.'),
  provider: createNameSchema('Enter who taught the course.'),
  hours: createHoursSchema(MIN_ENTRY_HOURS, MAX_ENTRY_HOURS),
  category: categorySchema,
  date: calendarDateSchema,
});

export type EntryFormInput = z.input<typeof entryFormSchema>;
export type EntryFormValues = z.output<typeof entryFormSchema>;

export function createEntryFormSchema(today: CalendarDate): typeof entryFormSchema {
  return entryFormSchema.extend({
    date: calendarDateSchema.refine((date) => date <= today, 'Choose today or an earlier day.'),
  });
}

export const requirementFormSchema = z
  .object({
    hoursRequired: createHoursSchema(0, MAX_REQUIRED_HOURS),
    periodMonths: z.string().transform(Number),
    categoryMins: z.array(
      z.object({
        category: z.string(),
        hours: createHoursSchema(0, MAX_REQUIRED_HOURS),
        topics: z.array(categorySchema),
      }),
    ),
    isRecurring: z.boolean(),
  })
  .refine(({ hoursRequired, categoryMins }) => sumHours(categoryMins) <= hoursRequired, {
    path: ['hoursRequired'],
    error: 'The category minimums add up to more than this. Lower them, or raise the total.',
  });

export type RequirementFormValues = z.output<typeof requirementFormSchema>;

export const goalFormSchema = z.object({ goalHours: createHoursSchema(1, MAX_REQUIRED_HOURS) });
