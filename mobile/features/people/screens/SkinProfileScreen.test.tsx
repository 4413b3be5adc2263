import { screen, waitFor } from '@testing-library/react-native';

import { buildClient } from '@/test/builders/people';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp } from '@/test/renderApp';

import type { Client } from '../schema';

async function openSkinProfile(personId: string, clientFields?: Partial<Client>) {
  await renderApp({ records: { clients: [buildClient(clientFields)] } });
  await openScreen('SkinProfile', { personId });
}

async function saveAndExpect(collectionName: string, expectedFields: object) {
  await pressButton('Save changes');
  await waitFor(async () =>
    expect(await readStoredRecords(collectionName)).toMatchObject([expectedFields]),
  );
}

describe('the skin profile', () => {
  it('stores the user’s own answers in the profile', async () => {
    await openSkinProfile('me');
    await pressControl('radio', 'Dry');
    await pressControl('checkbox', 'Redness');
    await saveAndExpect('profile', { skinType: 'dry', concerns: ['redness'], sensitivities: null });
  });

  it('stores "none" as an answer', async () => {
    await openSkinProfile('me');
    await pressButton('None known');
    await pressControl('checkbox', 'None of these');
    await saveAndExpect('profile', { sensitivities: [], contraindications: [] });
  });

  it('splits typed sensitivities and drops repeats', async () => {
    await openSkinProfile('client-maya');
    await pressButton('Add a sensitivity');
    await typeText('Ingredient or group', ' nuts, Lanolin ,, NUTS');
    await pressButton('Add to the list');
    await saveAndExpect('clients', { sensitivities: ['nuts', 'Lanolin'] });
  });

  it('keeps a typed sensitivity when its sheet is dismissed', async () => {
    await openSkinProfile('client-maya');
    await pressButton('Add a sensitivity');
    await typeText('Ingredient or group', 'nuts');
    await pressButton('Close');
    await saveAndExpect('clients', { sensitivities: ['nuts'] });
  });

  it('returns to unanswered when the last sensitivity is removed', async () => {
    await openSkinProfile('client-maya', { sensitivities: ['fragrance'] });
    await pressButton('Remove fragrance');
    await saveAndExpect('clients', { sensitivities: null });
  });

  it('returns to unanswered when the last contraindication is unchecked', async () => {
    await openSkinProfile('client-maya', { contraindications: ['aspirin_allergy'] });
    await pressControl('checkbox', 'Aspirin allergy');
    await saveAndExpect('clients', { contraindications: null });
  });

  it('explains a client who no longer exists', async () => {
    await openSkinProfile('deleted');
    expect(await screen.findByText('This client was deleted')).toBeOnTheScreen();
  });
});
