import { type DatedResult, usePhotoResults } from '@/features/photoTools';

import { type Analysis, analysisCollection } from '../schema';

/** Returns a person's analyses, most recent photo first. */
export function useAnalyses(personId: string | undefined): DatedResult<Analysis>[] {
  return usePhotoResults(analysisCollection, personId);
}

export function useLatestAnalysis(personId: string | undefined): DatedResult<Analysis> | undefined {
  return useAnalyses(personId)[0];
}
