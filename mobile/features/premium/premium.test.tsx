import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/test/FakeServer';
import { pressButton, pressControl } from '@/test/interactions';
import { buildPurchase, connectBilling, installPurchase, renderPremiumApp } from '@/test/premium';
import { openScreen, readStoredRecords, renderApp, restartApp, setOnline } from '@/test/renderApp';
import { renderConnectedApp, renderSignedInApp, submitSignIn } from '@/test/signIn';

const ANALYZER_TITLE = 'One photo, three scores';

async function renderPaywall(store = connectBilling()) {
  await renderApp({ services: store.services });
  await openScreen('SkinAnalyzer');
  return store;
}

async function openProfile() {
  await pressControl('tab', 'Profile');
}

describe('paywall', () => {
  it('offers the yearly plan first, with its saving and renewal terms', async () => {
    await renderPaywall();

    expect(await screen.findByRole('radio', { name: /^Yearly/ })).toBeChecked();
    expect(screen.getByText('Save 33%')).toBeOnTheScreen();
    expect(screen.getByText('Renews each year until you cancel.')).toBeOnTheScreen();
  });

  it('buys the selected plan and continues to the feature', async () => {
    const { billing } = await renderPaywall();

    await pressControl('radio', 'Monthly');
    await pressButton('Subscribe for $9.99 a month');

    expect(await screen.findByText(ANALYZER_TITLE)).toBeOnTheScreen();
    expect(await billing.getEntitlement()).toMatchObject({ planId: 'premium_monthly' });
  });

  it.each([
    ['cancel', 'Subscribe for', 'Purchase canceled'],
    ['fail', 'Subscribe for', 'The purchase didn’t go through'],
    ['fail', 'Restore purchases', 'The store didn’t answer'],
    ['succeed', 'Restore purchases', 'Nothing to restore'],
  ] as const)(
    'stays locked with outcome %s after "%s"',
    async (outcome, buttonName, expectedText) => {
      const { billing } = await renderPaywall();
      await billing.setOutcome(outcome);

      await pressButton(buttonName);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
      expect(screen.queryByText(ANALYZER_TITLE)).toBeNull();
    },
  );

  it('reports that subscriptions are unavailable with production billing', async () => {
    await renderApp();
    await openScreen('Paywall');

    expect(await screen.findByText('Subscriptions are unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('loads the plans again after a failure', async () => {
    const store = connectBilling();
    jest.spyOn(store.billing, 'getPlans').mockRejectedValueOnce(new Error('Store error'));
    await renderPaywall(store);

    await pressButton('Try again');

    expect(await screen.findByText('Yearly')).toBeOnTheScreen();
  });

  it('disables buying offline', async () => {
    const { services } = await renderPaywall();
    await screen.findByText('Yearly');

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Needs a connection' })).toBeDisabled();
  });

  it('says when an expired plan ended', async () => {
    await installPurchase({ ...buildPurchase(), expiresAt: '2026-12-01T18:00:00.000Z' });
    await renderPaywall();

    expect(await screen.findByText('Premium ended Dec 1, 2026')).toBeOnTheScreen();
  });

  it('restores a plan after a reinstall', async () => {
    const store = connectBilling();
    await store.billing.purchase('premium_yearly');
    await AsyncStorage.clear();
    await renderPaywall(store);

    await pressButton('Restore purchases');

    expect(await screen.findByText(ANALYZER_TITLE)).toBeOnTheScreen();
  });

  it('unlocks when a guest signs in to an account with a grant', async () => {
    const { services, serverEntitlement } = connectBilling();
    serverEntitlement.premiumExpires = '2099-01-01T23:59:59Z';
    await renderConnectedApp({ services });
    await openScreen('SkinAnalyzer');

    await pressButton('Already have Premium? Sign in');
    await submitSignIn();
    await pressButton('Keep on this phone');

    expect(await screen.findByText(ANALYZER_TITLE)).toBeOnTheScreen();
  });
});

describe('entitlement', () => {
  it('holds at a launch without the store or the server', async () => {
    const { services, billing } = await renderPremiumApp();
    jest.spyOn(billing, 'getEntitlement').mockRejectedValue(new Error('Store error'));
    await setOnline(services, false);

    await restartApp(services);
    await openScreen('SkinAnalyzer');

    expect(await screen.findByText(ANALYZER_TITLE)).toBeOnTheScreen();
  });

  it('ends at launch when the store no longer has the purchase', async () => {
    const { services, billing } = connectBilling();
    await installPurchase();
    await renderApp({ services });
    await waitFor(async () => expect(await readStoredRecords('purchases')).toHaveLength(1));
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue(null);

    await restartApp(services);
    await openProfile();

    expect(await screen.findByText('Free plan')).toBeOnTheScreen();
  });

  it('takes a receipt back from another account only on restore', async () => {
    const { services, serverEntitlement } = await renderPremiumApp();
    serverEntitlement.premiumExpires = null;

    await restartApp(services);
    await openProfile();
    await pressButton('Free plan');
    expect(await screen.findByText('Your plan isn’t on this account')).toBeOnTheScreen();
    expect(services.server.getRequests('POST /entitlement')).toHaveLength(1);
    await pressButton('Restore purchases');

    expect(await screen.findByText(/^Monthly plan through/)).toBeOnTheScreen();
  });

  it('stays locked when the server refuses the receipt', async () => {
    const { services } = connectBilling();
    services.server.setHandler(
      'POST /entitlement',
      buildErrorResponse(422, 'invalid_receipt', 'Refused.'),
    );
    await renderSignedInApp({ services });
    await openScreen('Paywall');

    await pressButton('Subscribe for');

    expect(await screen.findByText('We couldn’t confirm that purchase')).toBeOnTheScreen();
  });

  it('keeps a purchase made while the server is unreachable, and submits it on reconnecting', async () => {
    const { services, serverEntitlement } = connectBilling();
    await renderSignedInApp({ services });
    await openScreen('SkinAnalyzer');
    services.server.isReachable = false;
    await pressButton('Subscribe for');
    await screen.findByText(ANALYZER_TITLE);

    await setOnline(services, false);
    await setOnline(services, true);

    await waitFor(() => expect(serverEntitlement.premiumExpires).not.toBeNull());
  });

  it('opens the store’s subscription settings from Profile', async () => {
    const { services } = await renderPremiumApp();
    await openProfile();

    await pressButton('Manage subscription');

    expect(services.systemLinks.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('/account/subscriptions'),
    );
  });
});
