import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import type { Phone } from './Phone';

export function createEmail() {
  return `ana.${crypto.randomUUID().slice(0, 8)}@example.com`;
}

export async function requestSignInCode(phone: Phone, email: string) {
  await phone.typeText('Email address', email);
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your email')).toBeVisible();
  const response = await phone.page.request.get(`${API_URL}/dev/sign-in-code`, {
    params: { email },
  });
  return (await response.json()).code as string;
}

/** Fills in the open sign-in screen. */
export async function submitSignIn(phone: Phone, email = createEmail()) {
  await phone.typeText('Six-digit code', await requestSignInCode(phone, email));
}

/** Ends on the Profile tab. */
export async function waitForBackup(phone: Phone) {
  await phone.openTab('Profile');
  await expect(phone.getControl('button', 'Backed up')).toBeVisible({ timeout: 30_000 });
}

/** Signs a guest in from Profile and turns backup on. */
export async function signIn(phone: Phone, email = createEmail()) {
  await phone.openTab('Profile');
  await phone.pressButton('Sign in');
  await submitSignIn(phone, email);
  await phone.pressButton('Back up my data');
  await waitForBackup(phone);
}
