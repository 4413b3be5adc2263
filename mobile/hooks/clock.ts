import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { type CalendarDate, getToday } from '@/lib/dates';

const MINUTE_MS = 60_000;

/** Calls `listener` at the start of each minute, and on resume because timers pause in the background. */
function subscribeToClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns today's date, and renders again when it changes. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToClock, getToday);
}

/** Returns the local hour from 0 to 23, and renders again when it changes. */
export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}
