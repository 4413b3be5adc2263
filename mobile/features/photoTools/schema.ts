import { z } from 'zod';

import { photoCollection } from '@/features/photos';
import { timestampSchema } from '@/lib/dates';
import type { RecordReference } from '@/store';

/** The fields of every result that is saved with a journal photo. */
export const photoResultSchema = z.object({
  id: z.string(),
  photoId: z.string(),
  createdAt: timestampSchema,
});

export type PhotoResult = z.infer<typeof photoResultSchema>;

export function getPhotoParent({ photoId }: PhotoResult): RecordReference {
  return { collection: photoCollection.name, id: photoId };
}
