import { ApiError } from '@/lib/api';

const REFUSAL_STATUSES: readonly (number | null)[] = [400, 413, 415, 422];

/** True if the server refused the request's content, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    REFUSAL_STATUSES.includes(error.status) &&
    error.code !== 'photo_quota_exceeded'
  );
}
