import type { Confirmation, Purchase } from './schema';

export interface Entitlement {
  /** In the past after a subscription lapses, and null if there never was one. */
  premiumExpires: string | null;
  /** Null when premium comes from an operator's grant or from a purchase on another phone. */
  planId: string | null;
  /** False while the server has yet to see the purchase. */
  isConfirmed: boolean;
}

function parseExpiry(expiry: string | null | undefined): number {
  return expiry ? Date.parse(expiry) : -Infinity;
}

export function isUnexpired(expiry: string | null | undefined, nowMs: number): boolean {
  return parseExpiry(expiry) > nowMs;
}

/** The store's answer counts until the server has seen its receipt. From then on the server decides. */
export function resolveEntitlement(
  purchase: Purchase | undefined,
  confirmation: Confirmation | undefined,
): Entitlement {
  const serverExpiry = confirmation?.premiumExpires ?? null;
  if (!purchase) return { premiumExpires: serverExpiry, planId: null, isConfirmed: true };

  const isConfirmed = confirmation?.submittedReceipt === purchase.receipt;
  const differenceMs = parseExpiry(purchase.expiresAt) - parseExpiry(serverExpiry);
  const isPurchaseInEffect = isConfirmed ? differenceMs === 0 : differenceMs >= 0;
  return isPurchaseInEffect
    ? { premiumExpires: purchase.expiresAt, planId: purchase.planId, isConfirmed }
    : { premiumExpires: serverExpiry, planId: null, isConfirmed };
}
