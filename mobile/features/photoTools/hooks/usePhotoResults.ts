import { useMemo } from 'react';

import { type Photo, photoCollection } from '@/features/photos';
import { type Collection, useRecords } from '@/store';

import type { PhotoResult } from '../schema';

/** A result is dated by its photo, which can be older than the result. */
export type DatedResult<Result> = Result & { photo: Photo; takenAt: string };

/** Returns a person's results, most recent photo first. */
export function usePhotoResults<Result extends PhotoResult>(
  collection: Collection<Result>,
  personId: string | undefined,
): DatedResult<Result>[] {
  const results = useRecords(collection);
  const photos = useRecords(photoCollection);
  return useMemo(() => {
    const photosById = new Map(
      photos.filter(({ clientId }) => clientId === personId).map((photo) => [photo.id, photo]),
    );
    return results
      .flatMap((result) => {
        const photo = photosById.get(result.photoId);
        return photo ? [{ ...result, photo, takenAt: photo.takenAt }] : [];
      })
      .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  }, [personId, photos, results]);
}
