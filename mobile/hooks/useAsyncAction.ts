import { useRef, useState } from 'react';

import { useToast } from '@/components/ui';
import { ApiError, getErrorMessage } from '@/lib/api';
import { useServices } from '@/services';

export interface AsyncAction<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isPending: boolean;
}

/**
 * Wraps a button's action. A second call is ignored while the first one runs, and a rejection is
 * shown as a toast with `failureMessage`.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  failureMessage?: string,
): AsyncAction<Arguments> {
  const { crashReporter } = useServices();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // State alone would let two taps through before the next render.
  const isRunningRef = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      if (!(error instanceof ApiError)) crashReporter.recordError(error);
      showToast({ message: failureMessage ?? getErrorMessage(error), tone: 'danger' });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
