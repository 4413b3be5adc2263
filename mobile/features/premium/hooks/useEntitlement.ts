import { type FetchQueryOptions, focusManager, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { selectSession } from '@/features/account';
import { type AppDispatch, useAppSelector, useAppStore } from '@/store';

import { type Entitlement, isUnexpired } from '../entitlement';
import { refreshEntitlement } from '../refreshEntitlement';
import { selectEntitlement } from '../selectors';

export function buildEntitlementQuery(
  dispatch: AppDispatch,
  accountId: string | null,
): FetchQueryOptions<Entitlement> {
  return {
    queryKey: ['entitlement', accountId],
    queryFn: ({ signal }) => dispatch(refreshEntitlement(signal)),
    // The store answers from the phone, without a connection.
    networkMode: 'always',
    gcTime: Infinity,
  };
}

/** Compares `expiry` with the clock on each render and when the app resumes. */
export function useIsUnexpired(expiry: string | null | undefined): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => isUnexpired(expiry, Date.now()));
}

/** Reads the cached entitlement, so it works offline. */
export function useEntitlement(): Entitlement & { isPremium: boolean } {
  const entitlement = useAppSelector(selectEntitlement);
  return { ...entitlement, isPremium: useIsUnexpired(entitlement.premiumExpires) };
}

/** Returns a function that replaces any refresh in progress, whose answer may be out of date. */
export function useRefreshEntitlement(): () => Promise<Entitlement> {
  const store = useAppStore();
  const queryClient = useQueryClient();
  return async () => {
    const query = buildEntitlementQuery(store.dispatch, selectSession(store.getState()).accountId);
    await queryClient.cancelQueries({ queryKey: query.queryKey });
    return queryClient.fetchQuery(query);
  };
}
