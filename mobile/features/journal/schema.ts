import { z } from 'zod';

import { getPersonParent } from '@/features/people';
import { ME_ID } from '@/features/profile';
import { calendarDateSchema, timestampSchema } from '@/lib/dates';
import { defineCollection } from '@/store';

const visitNoteSchema = z.object({
  id: z.string(),
  /** A client's id, or `me`. */
  clientId: z.string(),
  date: calendarDateSchema,
  text: z.string(),
  createdAt: timestampSchema,
});

export type VisitNote = z.infer<typeof visitNoteSchema>;

export const visitNoteCollection = defineCollection({
  name: 'visitNotes',
  schema: visitNoteSchema,
  label: { singular: 'note', plural: 'notes' },
  getParent: (note) => getPersonParent(note.clientId),
  textFields: ['text'],
});

/** The general notes of "Me". A client's are a field of the client's record. */
export const personalNotesCollection = defineCollection({
  name: 'personalNotes',
  schema: z.object({ id: z.literal(ME_ID), notes: z.string() }),
  textFields: ['notes'],
});
