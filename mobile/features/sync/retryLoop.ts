const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 300_000;

/** Exponential, with jitter so that phones do not all return at once after an outage. */
export function calculateBackoffMs(failureCount: number): number {
  const limitMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return limitMs * (0.5 + Math.random() / 2);
}

/**
 * Returns a function that schedules `runTask` within `delayMs`. Runs never overlap: one that is due
 * during another follows it. A run that returns false is repeated with backoff.
 */
export function createRetryLoop(
  runTask: () => Promise<boolean>,
  signal: AbortSignal,
): (delayMs?: number) => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let timerDeadlineMs = Infinity;
  let isRunning = false;
  let isDue = false;
  let failureCount = 0;

  async function startRun(): Promise<void> {
    timerDeadlineMs = Infinity;
    isDue = isRunning;
    if (isRunning) return;
    isRunning = true;
    failureCount = (await runTask()) ? 0 : failureCount + 1;
    isRunning = false;
    if (isDue) scheduleRun();
    else if (failureCount > 0) scheduleRun(calculateBackoffMs(failureCount));
  }

  function scheduleRun(delayMs = 0): void {
    const deadlineMs = performance.now() + delayMs;
    if (signal.aborted || deadlineMs >= timerDeadlineMs) return;
    clearTimeout(timer);
    timer = setTimeout(startRun, delayMs);
    timerDeadlineMs = deadlineMs;
  }

  signal.addEventListener('abort', () => clearTimeout(timer));
  return scheduleRun;
}
