import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays } from 'date-fns/addDays';

import { createFakePurchase, FakeBilling, PURCHASE_KEY } from '@/dev/FakeBilling';

import { createFakeServices } from './fakeServices';
import { renderSignedInApp } from './signIn';

export function buildPurchase(remainingDayCount = 30) {
  return createFakePurchase('premium_monthly', addDays(new Date(), remainingDayCount));
}

/** Makes `purchase` known to this installation, as if it had been bought on it. */
export async function installPurchase(purchase = buildPurchase()) {
  await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  return purchase;
}

/** Gives `services` a `FakeBilling`, and their server an `/entitlement` that accepts its receipts. */
export function connectBilling(services = createFakeServices()) {
  const storeAccount = new Map<string, string>();
  const billing = new FakeBilling(AsyncStorage, {
    getItem: async (key) => storeAccount.get(key) ?? null,
    setItem: async (key, value) => void storeAccount.set(key, value),
  });
  services.billing = billing;

  const serverEntitlement = { premiumExpires: null as string | null };
  function buildResponse() {
    const { premiumExpires } = serverEntitlement;
    return { data: { premium: Date.parse(premiumExpires ?? '') > Date.now(), premiumExpires } };
  }
  services.server.setHandler('GET /entitlement', buildResponse);
  services.server.setHandler('POST /entitlement', ({ body }) => {
    const expiryMs = Number((body as { receipt: string }).receipt.split(':')[2]);
    serverEntitlement.premiumExpires = new Date(expiryMs).toISOString();
    return buildResponse();
  });
  return { services, billing, storeAccount, serverEntitlement };
}

/** Launches the app for a signed-in user with an active plan. */
export async function renderPremiumApp(options: Parameters<typeof renderSignedInApp>[0] = {}) {
  const store = connectBilling(options.services);
  await installPurchase();
  return { ...store, ...(await renderSignedInApp({ ...options, services: store.services })) };
}
