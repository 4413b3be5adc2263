import { type AxiosInstance, create } from 'axios';

import { convertAxiosError } from './errors';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Creates the app's axios instance. A failed request rejects with an `ApiError`. */
export function createApiClient(baseUrl: string): AxiosInstance {
  const client = create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(undefined, (error: unknown) =>
    Promise.reject(convertAxiosError(error)),
  );
  return client;
}
