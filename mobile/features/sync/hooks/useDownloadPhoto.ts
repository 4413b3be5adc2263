import { useCallback } from 'react';

import { useAppDispatch } from '@/store';

import { downloadPhoto } from '../photos/downloadPhoto';

/** Returns a function that stores the server's copy of the photo at `path`, or rejects. */
export function useDownloadPhoto(): (path: string) => Promise<void> {
  const dispatch = useAppDispatch();
  return useCallback((path) => dispatch(downloadPhoto(path)), [dispatch]);
}
