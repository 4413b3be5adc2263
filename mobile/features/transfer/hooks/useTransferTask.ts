import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services';

import { ArchiveError } from '../ArchiveError';
import type { TransferContext, TransferProgress } from '../transferTask';

interface TransferTask<Result, Input> {
  mutation: UseMutationResult<Result, Error, Input>;
  /** Null until the first photo. */
  progress: TransferProgress | null;
  /** Stops the task after its current photo and resets `mutation`. Leaving the screen does too. */
  cancelTask(): void;
}

export function useTransferTask<Result, Input = void>(
  runTask: (context: TransferContext, input: Input) => Promise<Result>,
): TransferTask<Result, Input> {
  const { crashReporter } = useServices();
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const currentRun = useRef<{ controller: AbortController; promise: Promise<Result> }>(null);

  const mutation: UseMutationResult<Result, Error, Input> = useMutation({
    mutationFn: (input) => {
      // A double tap joins the run that the first tap started.
      if (!currentRun.current) {
        setProgress(null);
        const controller = new AbortController();
        const promise = runTask({ signal: controller.signal, onProgress: setProgress }, input);
        currentRun.current = { controller, promise };
      }
      return currentRun.current.promise;
    },
    onError: (error) => {
      if (currentRun.current?.controller.signal.aborted) mutation.reset();
      else if (!(error instanceof ArchiveError)) crashReporter.recordError(error);
    },
    onSettled: () => {
      currentRun.current = null;
    },
  });

  useEffect(() => () => currentRun.current?.controller.abort(), []);

  return { mutation, progress, cancelTask: () => currentRun.current?.controller.abort() };
}
