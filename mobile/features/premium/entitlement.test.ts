import { isUnexpired, resolveEntitlement } from './entitlement';
import type { Confirmation, Purchase } from './schema';

const purchase: Purchase = {
  id: 'current',
  planId: 'monthly',
  expiresAt: '2027-02-09T12:00:00.000Z',
  receipt: 'receipt',
};

function buildConfirmation(
  premiumExpires: string | null,
  submittedReceipt: string | null,
): Confirmation {
  return { id: 'current', premiumExpires, submittedReceipt };
}

describe('resolveEntitlement', () => {
  it('has no expiry without a purchase or a confirmation', () => {
    expect(resolveEntitlement(undefined, undefined).premiumExpires).toBeNull();
  });

  it('counts a purchase that the server has not seen', () => {
    expect(resolveEntitlement(purchase, buildConfirmation(null, null))).toEqual({
      premiumExpires: purchase.expiresAt,
      planId: 'monthly',
      isConfirmed: false,
    });
  });

  it('names the plan when the server confirms the same instant in another format', () => {
    const confirmation = buildConfirmation('2027-02-09T12:00:00Z', 'receipt');
    expect(resolveEntitlement(purchase, confirmation)).toMatchObject({
      planId: 'monthly',
      isConfirmed: true,
    });
  });

  it('follows the server once it has seen the receipt', () => {
    expect(
      resolveEntitlement(purchase, buildConfirmation(null, 'receipt')).premiumExpires,
    ).toBeNull();
  });

  it('uses a grant that outlasts the purchase', () => {
    const confirmation = buildConfirmation('2028-01-01T23:59:59Z', null);
    expect(resolveEntitlement(purchase, confirmation)).toMatchObject({
      premiumExpires: '2028-01-01T23:59:59Z',
      planId: null,
    });
  });
});

describe('isUnexpired', () => {
  it('ends at the instant of expiry', () => {
    const expiryMs = Date.parse(purchase.expiresAt);
    expect(isUnexpired(purchase.expiresAt, expiryMs - 1)).toBe(true);
    expect(isUnexpired(purchase.expiresAt, expiryMs)).toBe(false);
  });
});
