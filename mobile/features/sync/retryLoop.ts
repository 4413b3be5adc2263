const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

/** Exponential, with jitter so that phones do not all return at once after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/**
 * Returns a function that schedules `runTask` after `delayMs`, replacing an earlier schedule. Runs
 * never overlap: one that is due during another follows it. A run that returns false is repeated
 * with backoff.
 */
export function createRetryLoop(
  runTask: () => Promise<boolean>,
  signal: AbortSignal,
): (delayMs?: number) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isDue = false;
  let failureCount = 0;

  async function startRun(): Promise<void> {
    isDue = isRunning;
    if (isRunning) return;
    isRunning = true;
    failureCount = (await runTask()) ? 0 : failureCount + 1;
    isRunning = false;
    if (isDue) scheduleRun();
    else if (failureCount > 0) scheduleRun(calculateBackoffMs(failureCount));
  }

  function scheduleRun(delayMs = 0): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(startRun, delayMs);
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return scheduleRun;
}
