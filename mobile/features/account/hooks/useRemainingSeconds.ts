import { useSyncExternalStore } from 'react';

const SECOND_MS = 1_000;

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, SECOND_MS);
  return () => clearInterval(timer);
}

/** Counts down to `deadlineMs`, a time since the epoch. */
export function useRemainingSeconds(deadlineMs: number): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / SECOND_MS)),
  );
}
