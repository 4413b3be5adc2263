import { unavailableBilling } from './billing';

describe('unavailableBilling', () => {
  it('offers no plan', async () => {
    expect(await unavailableBilling.getPlans()).toEqual([]);
  });

  it('never grants an entitlement', async () => {
    await expect(unavailableBilling.purchase('yearly')).rejects.toThrow('planId=yearly');
    expect(await unavailableBilling.restore()).toBeNull();
    expect(await unavailableBilling.getEntitlement()).toBeNull();
  });
});
