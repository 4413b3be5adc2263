export interface Plan {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

export interface StoreEntitlement {
  planId: string;
  /** ISO 8601 timestamp. It is in the past for a subscription that has lapsed. */
  expiresAt: string;
  /** Opaque proof of purchase, which the server verifies. */
  receipt: string;
}

export type PurchaseResult =
  { status: 'purchased'; entitlement: StoreEntitlement } | { status: 'cancelled' };

/** The app store's subscriptions. Each method rejects when the store reports a failure. */
export interface Billing {
  /** Returns an empty list when subscriptions are unavailable. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  /** Asks the store account for its latest purchase. */
  restore(): Promise<StoreEntitlement | null>;
  /** Returns the latest purchase known to this installation, without prompting the user. */
  getEntitlement(): Promise<StoreEntitlement | null>;
}

/** Offers no plan and grants nothing. A release with store billing replaces it in `device.ts`. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: async (planId) => {
    throw new Error(`Store billing is not configured: planId=${planId}`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
