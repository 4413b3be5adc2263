import { z } from 'zod';

import { planGuestDataMerge } from '@/features/sync';
import type { ApiSchemas } from '@/lib/api';
import { planPut, readRecordOfEachOwner, switchOwner, type AppThunk } from '@/store';

import { saveCredentials } from './credentials';
import { ACCOUNT_RECORD_ID, accountDetails } from './session';
import { revokeSession } from './signOut';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, 'Enter your email address.')
    .regex(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, 'Enter an address like name@example.com.'),
});

export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.post('/auth/code', { email });
  };
}

/** An address has one account, so a stored account with the same address and another id was deleted. */
async function findDeletedAccountId(accountId: string, email: string): Promise<string | undefined> {
  const detailsByOwner = await readRecordOfEachOwner(accountDetails, ACCOUNT_RECORD_ID);
  return [...detailsByOwner].find(
    ([ownerId, details]) => ownerId !== accountId && details.email === email,
  )?.[0];
}

/**
 * Opens the account's records and moves a guest's into it. If this phone holds a deleted account of
 * the same address, that one opens instead, so that the user exports or erases its copy first.
 */
export function signIn(typedEmail: string, code: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, collections }) => {
    const response = await api.post<ApiSchemas['NewSession']>('/auth/verify', {
      email: typedEmail,
      code,
    });
    const { accountId, email, token } = response.data;
    const details = { id: ACCOUNT_RECORD_ID, email, isDeleted: false };

    const deletedAccountId = await findDeletedAccountId(accountId, email);
    if (deletedAccountId !== undefined) {
      dispatch(revokeSession({ accountId, token }));
      await dispatch(
        switchOwner(deletedAccountId, (account) => [
          planPut(account, accountDetails, { ...details, isDeleted: true }),
        ]),
      );
      return;
    }

    await dispatch(saveCredentials({ accountId, token }));
    await dispatch(
      switchOwner(
        accountId,
        (account, guestEntries) => [
          ...planGuestDataMerge(collections, account, guestEntries),
          planPut(account, accountDetails, details),
        ],
        { movesGuestData: true },
      ),
    );
  };
}
