import { addMonths } from 'date-fns/addMonths';

import type { Billing, Plan, PurchaseResult, StoreEntitlement } from '@/services';

export const BILLING_OUTCOMES = ['succeed', 'cancel', 'fail', 'unavailable', 'hang'] as const;
export type BillingOutcome = (typeof BILLING_OUTCOMES)[number];

/** In the installation's storage. Without it the outcome is `succeed`. */
export const OUTCOME_KEY = 'dev.billingOutcome';
/** In both storages. */
export const PURCHASE_KEY = 'dev.billingPurchase';

const PLANS: Plan[] = [
  { id: 'premium_monthly', period: 'month', price: 9.99, currency: 'USD' },
  { id: 'premium_yearly', period: 'year', price: 79.99, currency: 'USD' },
];

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Returns a purchase whose receipt the dev server accepts. */
export function createFakePurchase(planId: string, expiry: Date): StoreEntitlement {
  const purchaseId = Math.random().toString(36).slice(2);
  return {
    planId,
    expiresAt: expiry.toISOString(),
    receipt: `fake:${purchaseId}:${expiry.getTime()}`,
  };
}

/** An app store that charges nothing. A new installation learns of a purchase only by restoring it. */
export class FakeBilling implements Billing {
  private readonly installation: KeyValueStorage;
  private readonly storeAccount: KeyValueStorage;

  constructor(installation: KeyValueStorage, storeAccount: KeyValueStorage) {
    this.installation = installation;
    this.storeAccount = storeAccount;
  }

  setOutcome(outcome: BillingOutcome): Promise<void> {
    return this.installation.setItem(OUTCOME_KEY, outcome);
  }

  async getPlans(): Promise<Plan[]> {
    return (await this.waitForOutcome()) === 'unavailable' ? [] : PLANS;
  }

  async purchase(planId: string): Promise<PurchaseResult> {
    const outcome = await this.waitForOutcome();
    if (outcome === 'cancel') return { status: 'cancelled' };
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan || outcome !== 'succeed') {
      throw new Error(`Purchase failed: planId=${planId}, outcome=${outcome}`);
    }

    const expiry = addMonths(new Date(), plan.period === 'year' ? 12 : 1);
    const entitlement = createFakePurchase(planId, expiry);
    await this.storeAccount.setItem(PURCHASE_KEY, JSON.stringify(entitlement));
    await this.installation.setItem(PURCHASE_KEY, JSON.stringify(entitlement));
    return { status: 'purchased', entitlement };
  }

  async restore(): Promise<StoreEntitlement | null> {
    if ((await this.waitForOutcome()) === 'fail') throw new Error('Restore failed: outcome=fail');
    const purchaseJson = await this.storeAccount.getItem(PURCHASE_KEY);
    if (purchaseJson) await this.installation.setItem(PURCHASE_KEY, purchaseJson);
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement | null> {
    const purchaseJson = await this.installation.getItem(PURCHASE_KEY);
    return purchaseJson ? (JSON.parse(purchaseJson) as StoreEntitlement) : null;
  }

  /** Never resolves for `hang`, which keeps the loading states on screen. */
  private async waitForOutcome(): Promise<string> {
    const outcome = (await this.installation.getItem(OUTCOME_KEY)) ?? 'succeed';
    return outcome === 'hang' ? new Promise(() => {}) : outcome;
  }
}
