import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services';
import {
  selectCredentials,
  sweepOrphanPhotos,
  syncRequested,
  useAppSelector,
  useAppStore,
} from '@/store';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { startSync } from '../startSync';

export function SyncEffects(): null {
  const store = useAppStore();
  const { crashReporter } = useServices();
  const credentials = useAppSelector(selectCredentials);
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  useEffect(() => (credentials ? startSync(store, credentials) : undefined), [credentials, store]);

  // Leaving the foreground syncs too, because timers pause there and the last edit would wait.
  useEffect(() => {
    if (isOnline) store.dispatch(syncRequested({}));
  }, [isInForeground, isOnline, store]);

  useEffect(() => {
    store.dispatch(sweepOrphanPhotos(Date.now())).catch(crashReporter.recordError);
  }, [crashReporter, store]);

  useLiveUpdates(isOnline && isInForeground);
  return null;
}
