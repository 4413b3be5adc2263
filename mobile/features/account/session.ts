import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import {
  defineCollection,
  GUEST_OWNER_ID,
  selectOwnerId,
  selectRecord,
  type RootState,
} from '@/store';

export const ACCOUNT_RECORD_ID = 'me';

/** What this phone knows about the account that owns the records beside it. */
export const accountDetails = defineCollection({
  name: 'accountDetails',
  schema: z.object({ id: z.string(), email: z.string(), isDeleted: z.boolean() }),
  isLocalOnly: true,
});

/** With `expired` and `account_deleted` the account's records still show, but nothing syncs. */
export type SessionStatus = 'guest' | 'signed_in' | 'expired' | 'account_deleted';

export interface Session {
  status: SessionStatus;
  isSignedIn: boolean;
  /** Null for a guest, as is `email`. */
  accountId: string | null;
  email: string | null;
}

function selectSessionStatus(state: RootState): SessionStatus {
  const ownerId = selectOwnerId(state);
  if (ownerId === GUEST_OWNER_ID) return 'guest';
  if (selectRecord(state, accountDetails, ACCOUNT_RECORD_ID)?.isDeleted) return 'account_deleted';
  return state.credentials.current?.accountId === ownerId ? 'signed_in' : 'expired';
}

function selectEmail(state: RootState): string | null {
  return selectRecord(state, accountDetails, ACCOUNT_RECORD_ID)?.email ?? null;
}

export const selectSession = createSelector(
  [selectSessionStatus, selectOwnerId, selectEmail],
  (status, ownerId, email): Session => ({
    status,
    isSignedIn: status === 'signed_in',
    accountId: status === 'guest' ? null : ownerId,
    email,
  }),
);
