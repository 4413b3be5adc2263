import { ApiError } from '@/lib/api';
import { useEffect, useState } from 'react';

import { useDownloadPhoto } from '@/features/sync';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getThumbnailPath, THUMBNAIL_MAX_SIDE } from '@/lib/photoFiles';
import { type Services, useServices } from '@/services';

export type PhotoSize = 'thumbnail' | 'full';

export interface PhotoReference {
  /** The path of the stored file. */
  uri: string;
  remoteKey: string | null;
}

export type PhotoUriState =
  { status: 'ready'; uri: string } | { status: 'loading' | 'unavailable'; uri?: undefined };

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const LOADING: PhotoUriState = { status: 'loading' };

/** By path. A screen can show one photo at both sizes, which share a download. */
const activeDownloads = new Map<string, Promise<void>>();

function downloadOnce(downloadPhoto: (path: string) => Promise<void>, path: string): Promise<void> {
  const download =
    activeDownloads.get(path) ?? downloadPhoto(path).finally(() => activeDownloads.delete(path));
  activeDownloads.set(path, download);
  return download;
}

async function loadPhotoUri(
  { fileStorage, imageEditor }: Services,
  downloadPhoto: (path: string) => Promise<void>,
  path: string,
  size: PhotoSize,
): Promise<string | null> {
  const requestedPath = size === 'thumbnail' ? getThumbnailPath(path) : path;
  const storedUri = await fileStorage.getUri(requestedPath);
  if (storedUri) return storedUri;

  if (!(await fileStorage.getUri(path))) await downloadOnce(downloadPhoto, path);
  const fullUri = await fileStorage.getUri(path);
  if (size === 'full' || !fullUri) return fullUri;

  const thumbnail = await imageEditor.resizeImage(fullUri, THUMBNAIL_MAX_SIDE);
  await fileStorage.importFile(thumbnail.uri, requestedPath);
  // The photo may have been deleted during the resize.
  if (!(await fileStorage.getUri(path))) await fileStorage.deleteFile(requestedPath);
  return fileStorage.getUri(requestedPath);
}

function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** Resolves a stored photo to a URI, and downloads it first if another phone took it. */
export function usePhotoUri(
  { uri: path, remoteKey }: PhotoReference,
  size: PhotoSize,
): PhotoUriState {
  const services = useServices();
  const downloadPhoto = useDownloadPhoto();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<{ path: string; state: PhotoUriState }>();

  // `isOnline` and `remoteKey` are dependencies so that a failed download is tried again.
  useEffect(() => {
    let isCurrent = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    async function loadPhoto(retryDelayMs: number): Promise<void> {
      const uri = await loadPhotoUri(services, downloadPhoto, path, size).catch(
        (error: unknown) => {
          if (isCurrent && isOnline && isTransientError(error)) {
            const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
            retryTimeout = setTimeout(() => void loadPhoto(nextDelayMs), retryDelayMs);
          }
          return null;
        },
      );
      if (!isCurrent) return;
      setResult({ path, state: uri ? { status: 'ready', uri } : { status: 'unavailable' } });
    }

    void loadPhoto(INITIAL_RETRY_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimeout);
    };
  }, [downloadPhoto, isOnline, path, remoteKey, services, size]);

  return result?.path === path ? result.state : LOADING;
}
