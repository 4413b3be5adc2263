import { getTimestamp } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { getPhotoPath, getThumbnailPath, THUMBNAIL_MAX_SIDE } from '@/lib/photoFiles';
import type { PickedPhoto, Services } from '@/services';

import type { Photo } from './schema';

const PHOTO_MAX_SIDE = 2048;

/**
 * Stores a copy of the image at `uri` and its thumbnail, and returns the copy's path. Encoding it
 * again removes the location and all other metadata.
 */
export async function importPhotoFile(
  { fileStorage, imageEditor }: Services,
  uri: string,
): Promise<string> {
  const path = getPhotoPath(createId());
  const image = await imageEditor.resizeImage(uri, PHOTO_MAX_SIDE);
  const thumbnail = await imageEditor.resizeImage(image.uri, THUMBNAIL_MAX_SIDE);
  await fileStorage.importFile(thumbnail.uri, getThumbnailPath(path));
  await fileStorage.importFile(image.uri, path);
  return path;
}

/** Stores the files of a journal photo and returns its record, which the caller commits. */
export async function importJournalPhoto(
  services: Services,
  pickedPhoto: PickedPhoto,
  personId: string,
): Promise<Photo> {
  const now = getTimestamp();
  const { takenAt } = pickedPhoto;
  return {
    id: createId(),
    clientId: personId,
    uri: await importPhotoFile(services, pickedPhoto.uri),
    remoteKey: null,
    // A camera with a wrong clock can date a photo in the future.
    takenAt: takenAt !== null && takenAt < now ? takenAt : now,
    note: '',
  };
}
