import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/services';

import { navigationRef } from './navigationRef';

/** Opens the screen that a tapped reminder names. */
export function useReminderTaps(): void {
  const { reminders } = useServices();

  useEffect(
    () =>
      reminders.subscribeToTaps(({ screen, params }) =>
        navigationRef.dispatch(CommonActions.navigate(screen, params)),
      ),
    [reminders],
  );
}
