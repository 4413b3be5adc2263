import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/services';
import { selectCredentials, syncRequested, useAppDispatch, useAppSelector } from '@/store';

import { subscribeToServerEvents, type ServerEvent } from '../serverEvents';

/** Refreshes whatever the server reports as changed. Each new connection catches up on everything. */
export function useLiveUpdates(isEnabled: boolean): void {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const token = useAppSelector(selectCredentials)?.token;

  useEffect(() => {
    if (!isEnabled) return undefined;

    function handleEvent(event: ServerEvent): void {
      switch (event.type) {
        case 'connected':
          void queryClient.invalidateQueries({ queryKey: ['content'] }, { cancelRefetch: false });
          break;
        case 'content_changed':
          void queryClient.invalidateQueries({ queryKey: ['content'] });
          break;
        case 'authenticated':
          void queryClient.invalidateQueries(
            { queryKey: ['entitlement'] },
            { cancelRefetch: false },
          );
          dispatch(syncRequested({}));
          break;
        case 'entitlement_changed':
          void queryClient.invalidateQueries({ queryKey: ['entitlement'] });
          break;
        case 'records_changed':
          dispatch(syncRequested({ version: event.version }));
          break;
        case 'session_ended':
          // The 401 to this request tells an expired session from a deleted account.
          dispatch(syncRequested({}));
          break;
      }
    }
    return subscribeToServerEvents(api.getUri({ url: '/events' }), token, handleEvent);
  }, [api, dispatch, isEnabled, queryClient, token]);
}
