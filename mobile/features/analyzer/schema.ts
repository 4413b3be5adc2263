import { z } from 'zod';

import { getPhotoParent, photoResultSchema } from '@/features/photoTools';
import { defineCollection } from '@/store';

const scoreSchema = z.number().int().min(0).max(100);
const scoresSchema = z.object({
  congestion: scoreSchema,
  photodamage: scoreSchema,
  aging: scoreSchema,
});
const pointSchema = z.object({ x: z.number(), y: z.number() });

// Names and kinds are plain strings, so that a result from a newer server can still be stored.
const measurementSchema = scoresSchema.extend({
  notes: z.array(z.string()),
  model: z.string(),
  qualityWarnings: z.array(z.string()),
  /** The size of the analyzed image, whose pixels are the unit of `regions` and `detections`. */
  imageWidth: z.number().positive(),
  imageHeight: z.number().positive(),
  regions: z.array(scoresSchema.extend({ name: z.string(), outline: z.array(pointSchema) })),
  detections: z.array(
    pointSchema.extend({
      kind: z.string(),
      region: z.string(),
      radius: z.number(),
      path: z.array(pointSchema),
    }),
  ),
  /** How far each score can move between two photos of unchanged skin. */
  retestVariation: scoresSchema,
});

const analysisSchema = measurementSchema.extend(photoResultSchema.shape);

export type Metric = keyof z.infer<typeof scoresSchema>;
export type Measurement = z.infer<typeof measurementSchema>;
export type Detection = Measurement['detections'][number];
export type Analysis = z.infer<typeof analysisSchema>;

export const analysisCollection = defineCollection<Analysis>({
  name: 'analyses',
  schema: analysisSchema,
  label: { singular: 'skin analysis', plural: 'skin analyses' },
  getParent: getPhotoParent,
});
