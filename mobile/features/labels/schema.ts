import { z } from 'zod';

import { timestampSchema } from '@/lib/dates';
import { defineCollection } from '@/store';

const labelEntrySchema = z.object({
  /** The entry as printed on the label. */
  text: z.string(),
  /** Null for an Unknown entry. */
  inci: z.string().nullable(),
  function: z.string(),
  flags: z.array(z.string()),
  comedogenic: z.number().int().nullable(),
  isCorrected: z.boolean(),
  /** Listed under "may contain". */
  isOptional: z.boolean(),
});

const labelScanSchema = z.object({
  id: z.string(),
  productName: z.string().min(1),
  /** Who it was checked for when saved. A scan describes a product, so it outlives that client. */
  personId: z.string(),
  ingredients: z.array(labelEntrySchema),
  createdAt: timestampSchema,
});

export type LabelEntry = z.infer<typeof labelEntrySchema>;
export type LabelScan = z.infer<typeof labelScanSchema>;

export const labelScanCollection = defineCollection({
  name: 'labelScans',
  schema: labelScanSchema,
  label: { singular: 'label scan', plural: 'label scans' },
});

export const LABEL_DRAFT_ID = 'current';

/** The scanner's text, kept until its scan is saved or the user starts over. */
export const labelDraftCollection = defineCollection({
  name: 'labelDraft',
  schema: z.object({ id: z.string(), text: z.string() }),
  isLocalOnly: true,
});
