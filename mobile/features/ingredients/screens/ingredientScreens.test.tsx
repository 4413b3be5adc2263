import { screen } from '@testing-library/react-native';

import { buildClient, buildProfile } from '@/test/builders/people';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp, setOnline } from '@/test/renderApp';

async function searchOffline(query: string) {
  await setOnline(await renderApp(), false);
  await openScreen('IngredientChecker');
  await typeText('Search ingredients', query);
}

test('a misspelled search works offline and says that it is approximate', async () => {
  await searchOffline('niacinimide');

  expect(await screen.findByText('No exact match. These are spelled alike.')).toBeOnTheScreen();
  expect(screen.getByText('Niacinamide')).toBeOnTheScreen();
});

test('a search without results says so', async () => {
  await searchOffline('zzzzqqqq');

  expect(await screen.findByText('Not in our library')).toBeOnTheScreen();
});

test('browsing by function lists its ingredients', async () => {
  await renderApp();
  await openScreen('IngredientChecker');

  await pressControl('radio', 'By function');
  await pressButton('Humectant');

  expect(await screen.findByText('Glycerin')).toBeOnTheScreen();
});

test('an unrated, unflagged ingredient is not presented as fine', async () => {
  await renderApp();
  await openScreen('Ingredient', { inci: 'Phenoxyethanol' });

  expect(await screen.findByText('No flag on file')).toBeOnTheScreen();
  expect(screen.getByText('No published rating on file')).toBeOnTheScreen();
});

test('the detail page names the sensitivity that covers an ingredient', async () => {
  await renderApp({ records: { profile: [buildProfile({ sensitivities: ['perfume'] })] } });
  await openScreen('Ingredient', { inci: 'Linalool' });

  expect(await screen.findByText('Matches your sensitivity “perfume”')).toBeOnTheScreen();
});

test('an ingredient is added to the chosen client’s sensitivities', async () => {
  const client = buildClient({ sensitivities: ['nuts'] });
  await renderApp({ records: { clients: [client] } });
  await openScreen('Ingredient', { inci: 'Niacinamide', personId: client.id });

  await pressButton('Add to sensitivities');
  await screen.findByText('Added to Maya’s sensitivities.');

  expect(await readStoredRecords('clients')).toMatchObject([
    { sensitivities: ['nuts', 'Niacinamide'] },
  ]);
});

test('the detail page warns about the person’s contraindication', async () => {
  const profile = buildProfile({ contraindications: ['pregnant_or_nursing'] });
  await renderApp({ records: { profile: [profile] } });
  await openScreen('Ingredient', { inci: 'Retinol' });

  expect(await screen.findByText('Pregnant or nursing')).toBeOnTheScreen();
});

test('a low rating does not replace "No flag on file"', async () => {
  await searchOffline('squalane');

  expect(await screen.findByText('No flag on file · Comedogenic 1 of 5')).toBeOnTheScreen();
});
