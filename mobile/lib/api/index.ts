import type { components } from './schema';

export { createApiClient, REQUEST_TIMEOUT_MS } from './client';
export { ApiError, getErrorMessage, isOfflineError, OFFLINE_MESSAGE } from './errors';

/** Request and response bodies, generated from the server's OpenAPI document. */
export type ApiSchemas = components['schemas'];
