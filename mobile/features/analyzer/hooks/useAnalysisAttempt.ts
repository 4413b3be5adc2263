import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ToolPhoto } from '@/features/photoTools';
import { isPremiumRequiredError, usePremiumAction } from '@/features/premium';
import { useServices } from '@/services';

import { type AnalysisFailure, checkFaceCount, describeRequestFailure } from '../failures';
import { requestAnalysis } from '../requestAnalysis';
import type { Measurement } from '../schema';

export interface AnalysisAttempt {
  photo: ToolPhoto;
  measurement: Measurement | undefined;
  failure: AnalysisFailure | null;
  isPending: boolean;
  resubmitPhoto(): void;
}

interface AnalysisControls {
  /** Null until a photo has been checked. */
  attempt: AnalysisAttempt | null;
  /** Resolves after the face check, without waiting for sign-in or the server. */
  startAttempt(photo: ToolPhoto): Promise<void>;
}

export function useAnalysisAttempt(): AnalysisControls {
  const services = useServices();
  const [faceCheck, setFaceCheck] = useState<Pick<AnalysisAttempt, 'photo' | 'failure'>>();
  const request = useMutation({
    mutationFn: ({ image }: ToolPhoto) => requestAnalysis(services, image.uri),
    onSuccess: () => services.haptics.signalSuccess(),
  });
  const submission = usePremiumAction((photo: ToolPhoto) =>
    request.mutateAsync(photo).catch((error: unknown) => {
      // Any other error is shown from `request.error`.
      if (isPremiumRequiredError(error)) throw error;
    }),
  );

  async function startAttempt(photo: ToolPhoto): Promise<void> {
    const failure = checkFaceCount(await services.faceCounter.countFaces(photo.image.uri));
    request.reset();
    setFaceCheck({ photo, failure });
    if (!failure) void submission.run(photo);
  }

  if (!faceCheck) return { attempt: null, startAttempt };
  return {
    attempt: {
      photo: faceCheck.photo,
      measurement: request.data,
      failure: request.error ? describeRequestFailure(request.error) : faceCheck.failure,
      isPending: submission.isPending || request.isPending,
      resubmitPhoto: () => submission.run(faceCheck.photo),
    },
    startAttempt,
  };
}
