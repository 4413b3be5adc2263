import { addDays } from 'date-fns/addDays';

import {
  type BillingOutcome,
  createFakePurchase,
  OUTCOME_KEY,
  PURCHASE_KEY,
} from '@/dev/FakeBilling';

import { signIn } from './account';
import type { LaunchOptions, Phone } from './Phone';

/** The `settings` of an installation on which a yearly plan was bought. */
export function buildPremiumSettings(remainingDayCount = 365) {
  const purchase = createFakePurchase('premium_yearly', addDays(new Date(), remainingDayCount));
  return { [PURCHASE_KEY]: JSON.stringify(purchase) };
}

/** Launches the app for a signed-in user with an active plan. Ends on the Profile tab. */
export async function launchPremiumApp(phone: Phone, options: LaunchOptions = {}) {
  await phone.launchApp({
    ...options,
    settings: { ...buildPremiumSettings(), ...options.settings },
  });
  await signIn(phone);
}

export async function setBillingOutcome({ page }: Phone, outcome: BillingOutcome) {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: OUTCOME_KEY,
    value: outcome,
  });
}
