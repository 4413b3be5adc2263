import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';

import { selectSession } from '@/features/account';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { ApiError } from '@/lib/api';
import { useAppStore } from '@/store';

import { isUnexpired } from '../entitlement';
import { selectEntitlement } from '../selectors';
import { useRefreshEntitlement } from './useEntitlement';

export function isPremiumRequiredError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'premium_required';
}

/**
 * `useAsyncAction` for an action that needs premium and a session. It opens the paywall and then
 * sign-in, as needed, and runs `action` once the user is back with both. If the user leaves either
 * screen without finishing, nothing runs. If `action` rejects with the server's 403, the paywall
 * opens and `action` is tried once more.
 */
export function usePremiumAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
): AsyncAction<Arguments> {
  const navigation = useNavigation();
  const store = useAppStore();
  const refreshEntitlement = useRefreshEntitlement();
  // Signing in changes the owner of the records, so the action of an earlier render cannot commit.
  const latestActionRef = useRef(action);
  useLayoutEffect(() => {
    latestActionRef.current = action;
  });

  const isPremium = (): boolean =>
    isUnexpired(selectEntitlement(store.getState()).premiumExpires, Date.now());
  const isSignedIn = (): boolean => selectSession(store.getState()).isSignedIn;

  async function requireCondition(
    isMet: () => boolean,
    routeName: 'Paywall' | 'SignIn',
  ): Promise<boolean> {
    if (isMet()) return true;
    if (!navigation.isFocused()) return false;
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve();
      });
      navigation.navigate(routeName);
    });
    return isMet();
  }

  async function requestAccess(): Promise<boolean> {
    if (!(await requireCondition(isPremium, 'Paywall'))) return false;
    if (!(await requireCondition(isSignedIn, 'SignIn'))) return false;
    if (!selectEntitlement(store.getState()).isConfirmed) await refreshEntitlement();
    return requireCondition(isPremium, 'Paywall');
  }

  return useAsyncAction(async (...args: Arguments) => {
    try {
      if (await requestAccess()) await latestActionRef.current(...args);
    } catch (error) {
      if (!isPremiumRequiredError(error)) throw error;
      await refreshEntitlement();
      if (await requestAccess()) await latestActionRef.current(...args);
    }
  });
}
