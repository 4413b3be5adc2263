import { isAxiosError } from 'axios';
import { z } from 'zod';

export const OFFLINE_MESSAGE = 'Needs a connection';
const UNEXPECTED_MESSAGE = 'Something went wrong. Try again in a moment.';

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

/** A failed request. `message` is fit for the user. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's snake_case code, `offline` without a response, or `unexpected_response`. */
  readonly code: string;
  /** Null when no response arrived. */
  readonly status: number | null;

  constructor(message: string, code: string, status: number | null, cause?: unknown) {
    super(message, { cause });
    this.code = code;
    this.status = status;
  }
}

/** With `responseType: 'arraybuffer'`, axios does not parse the JSON of an error. */
function decodeBody(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

/** Converts a rejection from axios to an `ApiError`. Other values are returned unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) return new ApiError(OFFLINE_MESSAGE, 'offline', null, error);
  const { data, status } = error.response;
  const body = errorBodySchema.safeParse(decodeBody(data));
  return body.success
    ? new ApiError(body.data.message, body.data.code, status, error)
    : new ApiError(UNEXPECTED_MESSAGE, 'unexpected_response', status, error);
}

/** Returns true for a timeout or an unreachable server. */
export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}
