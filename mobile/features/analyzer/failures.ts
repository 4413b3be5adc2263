import { ApiError, getErrorMessage, isOfflineError, OFFLINE_MESSAGE } from '@/lib/api';
import { redactDiseaseNames } from '@/lib/diseaseFilter';

export interface AnalysisFailure {
  title: string;
  message: string;
  /** False when only another photo can succeed. */
  canRetry: boolean;
}

const PHOTO_REFUSAL_STATUSES = [400, 413, 415, 422];

const faceCountAdvice = {
  no_face: 'Face the camera in even light, and fill most of the frame.',
  multiple_faces: 'Move closer, or crop out everyone else.',
};

function buildFaceCountFailure(code: keyof typeof faceCountAdvice, title: string): AnalysisFailure {
  return { title, message: faceCountAdvice[code], canRetry: false };
}

/** A null `faceCount` means that the phone could not check, and leaves the decision to the server. */
export function checkFaceCount(faceCount: number | null): AnalysisFailure | null {
  if (faceCount === null || faceCount === 1) return null;
  return faceCount === 0
    ? buildFaceCountFailure('no_face', 'No face found')
    : buildFaceCountFailure('multiple_faces', 'Use a photo with one face.');
}

export function describeRequestFailure(error: unknown): AnalysisFailure {
  if (isOfflineError(error)) {
    const message = 'Your photo is still here. Try again once you’re connected.';
    return { title: OFFLINE_MESSAGE, message, canRetry: true };
  }
  const message = redactDiseaseNames(getErrorMessage(error));
  if (!(
    error instanceof ApiError && PHOTO_REFUSAL_STATUSES.some((status) => status === error.status)
  )) {
    return { title: 'The analysis didn’t finish', message, canRetry: true };
  }
  return error.code === 'no_face' || error.code === 'multiple_faces'
    ? buildFaceCountFailure(error.code, message)
    : { title: 'Try another photo', message, canRetry: false };
}
