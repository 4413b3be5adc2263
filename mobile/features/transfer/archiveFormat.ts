import { z } from 'zod';

import { timestampSchema } from '@/lib/dates';

export const FORMAT_NAME = 'lamella-export';
/** Increment this when an older app would reject or drop part of a record. */
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const HOURS_PATH = 'hours.csv';

export function getRecordsPath(collectionName: string): string {
  return `records/${collectionName}.json`;
}

/** The fields that the manifest of every version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().positive(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  exportedAt: timestampSchema,
  /** By collection name. */
  recordCounts: z.record(z.string(), z.int().nonnegative()),
  /** Paths that records refer to, but whose files could not be downloaded. */
  missingPhotos: z.array(z.string()),
});

export type Manifest = z.infer<typeof manifestSchema>;
