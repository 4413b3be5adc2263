import { createSelector } from '@reduxjs/toolkit';

import { type RootState, selectRecord } from '@/store';

import { resolveEntitlement } from './entitlement';
import {
  type Confirmation,
  confirmationCollection,
  CURRENT_ID,
  type Purchase,
  purchaseCollection,
} from './schema';

export function selectPurchase(state: RootState): Purchase | undefined {
  return selectRecord(state, purchaseCollection, CURRENT_ID);
}

export function selectConfirmation(state: RootState): Confirmation | undefined {
  return selectRecord(state, confirmationCollection, CURRENT_ID);
}

export const selectEntitlement = createSelector(
  [selectPurchase, selectConfirmation],
  resolveEntitlement,
);
