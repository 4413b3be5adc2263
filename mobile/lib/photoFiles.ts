import { z } from 'zod';

import type { FileStorage } from '@/services';

export const PHOTO_DIRECTORY = 'photos';
export const THUMBNAIL_MAX_SIDE = 320;

/** A record's reference to a stored photo. The pattern keeps imported paths inside the directory. */
export const photoPathSchema = z.string().regex(/^photos\/[\w-]+\.jpg$/);

/** `key` is the UUID under which the server stores the photo. */
export function getPhotoPath(key: string): string {
  return `${PHOTO_DIRECTORY}/${key}.jpg`;
}

/** Accepts the path of a photo or of its thumbnail. */
export function getPhotoKey(path: string): string {
  return path.slice(PHOTO_DIRECTORY.length + 1, path.indexOf('.'));
}

export function getThumbnailPath(photoPath: string): string {
  return photoPath.replace(/\.jpg$/, '.thumbnail.jpg');
}

export async function deletePhotoFiles(fileStorage: FileStorage, photoPath: string): Promise<void> {
  await fileStorage.deleteFile(getThumbnailPath(photoPath));
  await fileStorage.deleteFile(photoPath);
}
