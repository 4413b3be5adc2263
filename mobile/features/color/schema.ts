import { z } from 'zod';

import { getPhotoParent, photoResultSchema } from '@/features/photoTools';
import { listKeys } from '@/lib/options';
import { defineCollection } from '@/store';

import { correctives, undertoneLabels } from './skinColor';

/** The center of a patch in image pixels, and its median color before any correction. */
const sampleSchema = z.object({
  x: z.number(),
  y: z.number(),
  color: z.object({ lightness: z.number(), a: z.number(), b: z.number() }),
});

const colorMeasurementSchema = z.object({
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  /** The measured undertone, unless the user overruled it. */
  undertone: z.enum(listKeys(undertoneLabels)),
  corrective: z.enum(correctives),
  imageWidth: z.number().positive(),
  imageHeight: z.number().positive(),
  samples: z.object({
    jaw: sampleSchema,
    area: sampleSchema.optional(),
    white: sampleSchema.optional(),
  }),
});

const colorResultSchema = colorMeasurementSchema.extend(photoResultSchema.shape);

export type Sample = z.infer<typeof sampleSchema>;
export type ColorMeasurement = z.infer<typeof colorMeasurementSchema>;
export type Samples = ColorMeasurement['samples'];
export type SampleTarget = keyof Samples;
export type ColorResult = z.infer<typeof colorResultSchema>;

export const colorResultCollection = defineCollection<ColorResult>({
  name: 'colorResults',
  schema: colorResultSchema,
  label: { singular: 'color result', plural: 'color results' },
  getParent: getPhotoParent,
});
