import { ApiError } from '@/lib/api';
import { getPhotoKey } from '@/lib/photoFiles';
import { deleteUnreferencedPhotos, selectCredentials, type AppThunk } from '@/store';

import { createRequestConfig } from '../syncContext';

/** Stores the server's copy of the photo at `path`. */
export function downloadPhoto(path: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, services }) => {
    const credentials = selectCredentials(getState());
    if (!credentials) throw new ApiError('Sign in to download this photo.', 'unauthenticated', 401);
    const response = await api.get<ArrayBuffer>(`/photos/${getPhotoKey(path)}`, {
      ...createRequestConfig(credentials),
      responseType: 'arraybuffer',
    });
    await services.fileStorage.writeFile(path, new Uint8Array(response.data));
    // The record may have been deleted during the download.
    await dispatch(deleteUnreferencedPhotos([path]));
  };
}
