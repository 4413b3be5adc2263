import type { AxiosRequestConfig } from 'axios';

import type { Credentials } from '@/store';

/** The in-memory state of sync for one session. */
export interface SyncContext {
  accountId: string;
  /** Carries this session's token, so that a request cannot reach an account that signs in later. */
  requestConfig: AxiosRequestConfig;
  /** Can be ahead of the stored cursor; see `pullRecords`. */
  cursor: number | null;
  hasUnreadableRecords: boolean;
  /** Failed upload attempts by photo path. */
  uploadFailureCounts: Map<string, number>;
  /** The message by path of each refused photo. They are not sent again until the user asks. */
  uploadRefusals: Map<string, string>;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function createRequestConfig(
  { token }: Credentials,
  signal?: AbortSignal,
): AxiosRequestConfig {
  return { headers: { Authorization: formatAuthorization(token) }, signal };
}

export function createSyncContext(credentials: Credentials, signal?: AbortSignal): SyncContext {
  return {
    accountId: credentials.accountId,
    requestConfig: createRequestConfig(credentials, signal),
    cursor: null,
    hasUnreadableRecords: false,
    uploadFailureCounts: new Map(),
    uploadRefusals: new Map(),
  };
}
