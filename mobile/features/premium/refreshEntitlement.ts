import { createRequestConfig } from '@/features/sync';
import { ApiError, type ApiSchemas } from '@/lib/api';
import type { StoreEntitlement } from '@/services';
import {
  type AppThunk,
  commitChanges,
  type Credentials,
  deleteRecord,
  putRecord,
  type RecordChange,
  selectCredentials,
  selectOwnerId,
} from '@/store';

import type { Entitlement } from './entitlement';
import { confirmationCollection, CURRENT_ID, purchaseCollection } from './schema';
import { selectConfirmation, selectEntitlement, selectPurchase } from './selectors';

const UNPROCESSABLE_CONTENT = 422;

function buildPurchaseChange(purchase: StoreEntitlement | null): RecordChange {
  return purchase
    ? putRecord(purchaseCollection, { ...purchase, id: CURRENT_ID })
    : deleteRecord(purchaseCollection, CURRENT_ID);
}

/** A refused receipt is not sent again, and `GET /entitlement` then reports what the account has. */
function ignoreRefusal(error: unknown): void {
  if (!(error instanceof ApiError && error.status === UNPROCESSABLE_CONTENT)) throw error;
}

/**
 * Submitting a receipt takes it from any other account, so each is submitted once. Otherwise two
 * phones with one store account would take it from each other on every `entitlement_changed` event.
 */
function confirmWithServer(credentials: Credentials, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const config = createRequestConfig(credentials, signal);
    const previousReceipt = selectConfirmation(getState())?.submittedReceipt ?? null;
    const receipt = selectPurchase(getState())?.receipt ?? previousReceipt;
    if (receipt !== previousReceipt) {
      await api.post('/entitlement', { receipt }, config).catch(ignoreRefusal);
    }

    const { data } = await api.get<ApiSchemas['Entitlement']>('/entitlement', config);
    const change = putRecord(confirmationCollection, {
      id: CURRENT_ID,
      premiumExpires: data.premiumExpires,
      submittedReceipt: receipt,
    });
    await dispatch(commitChanges([change], credentials.accountId));
  };
}

/** Asks the store, then the server if there is a session, and caches both answers. */
export function refreshEntitlement(signal: AbortSignal): AppThunk<Promise<Entitlement>> {
  return async (dispatch, getState, { services: { billing } }) => {
    const ownerId = selectOwnerId(getState());
    const credentials = selectCredentials(getState());
    // An unreachable store leaves the cached purchase in effect.
    const purchase = await billing.getEntitlement().catch(() => undefined);
    if (purchase !== undefined && !signal.aborted) {
      await dispatch(commitChanges([buildPurchaseChange(purchase)], ownerId));
    }
    if (credentials) await dispatch(confirmWithServer(credentials, signal));
    return selectEntitlement(getState());
  };
}

/** Caches a purchase that the user made or restored, so that the next refresh submits its receipt. */
export function recordPurchase(purchase: StoreEntitlement): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const changes = [buildPurchaseChange(purchase)];
    const confirmation = selectConfirmation(getState());
    if (confirmation) {
      changes.push(putRecord(confirmationCollection, { ...confirmation, submittedReceipt: null }));
    }
    return dispatch(commitChanges(changes));
  };
}
