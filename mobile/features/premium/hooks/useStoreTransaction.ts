import { useState } from 'react';

import { useToast } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { type StoreEntitlement, useServices } from '@/services';
import { useAppStore } from '@/store';

import { isUnexpired } from '../entitlement';
import { recordPurchase } from '../refreshEntitlement';
import { selectEntitlement } from '../selectors';
import { useRefreshEntitlement } from './useEntitlement';

/** How a purchase or a restore ended without premium. */
export type TransactionProblem =
  'cancelled' | 'purchase_failed' | 'restore_failed' | 'nothing_to_restore' | 'receipt_refused';

type TransactionKind = 'purchase' | 'restore';
type Transaction = () => Promise<TransactionProblem | null>;

interface StoreTransaction {
  purchasePlan(planId: string): void;
  restorePurchases(): void;
  pendingKind: TransactionKind | null;
  problem: TransactionProblem | null;
}

const successMessages: Record<TransactionKind, string> = {
  purchase: 'Welcome to Lamella Premium',
  restore: 'Premium restored',
};

/** Runs one purchase or restore at a time. */
export function useStoreTransaction(): StoreTransaction {
  const { billing, crashReporter, haptics } = useServices();
  const store = useAppStore();
  const refreshEntitlement = useRefreshEntitlement();
  const showToast = useToast();
  const [pendingKind, setPendingKind] = useState<TransactionKind | null>(null);
  const [problem, setProblem] = useState<TransactionProblem | null>(null);

  async function applyPurchase(purchase: StoreEntitlement | null): ReturnType<Transaction> {
    if (purchase) await store.dispatch(recordPurchase(purchase));
    // If the server is unreachable, the store's answer holds until a later refresh.
    await refreshEntitlement().catch(() => undefined);
    if (isUnexpired(selectEntitlement(store.getState()).premiumExpires, Date.now())) return null;
    return isUnexpired(purchase?.expiresAt, Date.now()) ? 'receipt_refused' : 'nothing_to_restore';
  }

  const { run } = useAsyncAction(async (kind: TransactionKind, transaction: Transaction) => {
    setPendingKind(kind);
    setProblem(null);
    const newProblem = await transaction().catch((error: unknown) => {
      crashReporter.recordError(error);
      return `${kind}_failed` as const;
    });
    setPendingKind(null);
    setProblem(newProblem);
    if (newProblem) return;
    haptics.signalSuccess();
    showToast({ message: successMessages[kind], tone: 'success' });
  });

  return {
    purchasePlan: (planId) =>
      run('purchase', async () => {
        const result = await billing.purchase(planId);
        return result.status === 'cancelled' ? 'cancelled' : applyPurchase(result.entitlement);
      }),
    restorePurchases: () => run('restore', async () => applyPurchase(await billing.restore())),
    pendingKind,
    problem,
  };
}
