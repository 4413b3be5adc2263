import { screen, waitFor } from '@testing-library/react-native';

import { buildLabelEntry, buildLabelScan, buildUnknownEntry } from '@/test/builders/labels';
import { buildClient, buildProfile } from '@/test/builders/people';
import { buildErrorResponse } from '@/test/FakeServer';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp, restartApp, setOnline } from '@/test/renderApp';

import type { LabelEntry, LabelScan } from '../schema';

const PARSE_ROUTE = 'POST /labels/parse';
const records = {
  profile: [buildProfile({ sensitivities: ['fragrance'] })],
  clients: [buildClient({ sensitivities: ['glycerin'] })],
};

async function openScanner() {
  const services = await renderApp({ records });
  await openScreen('LabelScanner');
  return services;
}

async function scanEntries(ingredients: LabelEntry[]) {
  const { server } = await openScanner();
  server.setHandler(PARSE_ROUTE, { data: { ingredients } });
  await typeText('Ingredient list', ingredients.map(({ text }) => text).join(', '));
  await pressButton('Check ingredients');
}

async function openSavedScan(overrides: Partial<LabelScan> = {}, profile = records.profile) {
  const scan = buildLabelScan(overrides);
  await renderApp({ records: { ...records, profile, labelScans: [scan] } });
  await openScreen('SavedScans');
  await pressButton(new RegExp(scan.productName));
}

describe('scanner', () => {
  test('a second photo extends the text', async () => {
    const { textRecognizer } = await openScanner();
    textRecognizer.recognizeText
      .mockResolvedValueOnce('Aqua, Cetearyl')
      .mockResolvedValueOnce('Alcohol, Parfum');

    await pressButton('Take photo');
    await screen.findByText('Does the list go on?');
    await pressButton('Take photo');

    expect(await screen.findByDisplayValue('Aqua, Cetearyl\nAlcohol, Parfum')).toBeOnTheScreen();
  });

  test('a photo without text gets its own message', async () => {
    await openScanner();

    await pressButton('Choose photo');

    expect(await screen.findByText('No text found in that photo')).toBeOnTheScreen();
  });

  test('text without a list shows the server’s message and stays', async () => {
    const { server } = await openScanner();
    server.setHandler(PARSE_ROUTE, buildErrorResponse(422, 'no_ingredient_list', 'No list found.'));

    await typeText('Ingredient list', 'Apply daily');
    await pressButton('Check ingredients');

    expect(await screen.findByText('No list found.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Apply daily')).toBeOnTheScreen();
  });

  test('oversized text is refused without a request', async () => {
    const { server } = await openScanner();

    await typeText('Ingredient list', 'a'.repeat(20_001));
    await pressButton('Check ingredients');

    expect(await screen.findByText(/over 20,000 characters/)).toBeOnTheScreen();
    expect(server.getRequests(PARSE_ROUTE)).toEqual([]);
  });

  test('offline, checking is disabled', async () => {
    await setOnline(await openScanner(), false);

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Check ingredients' })).toBeDisabled();
  });

  test('the text survives a restart', async () => {
    const services = await openScanner();
    await typeText('Ingredient list', 'Aqua, Parfum');
    await waitFor(async () => expect(await readStoredRecords('labelDraft')).toHaveLength(1));

    await restartApp(services);
    await openScreen('LabelScanner');

    expect(await screen.findByDisplayValue('Aqua, Parfum')).toBeOnTheScreen();
  });
});

describe('result', () => {
  test('shows what a corrected entry was read as', async () => {
    await scanEntries([buildLabelEntry('Parfum', { text: 'Partum', isCorrected: true })]);

    expect(await screen.findByText(/Corrected from “Partum”/)).toBeOnTheScreen();
  });

  test('shows the disclaimer', async () => {
    await scanEntries([buildLabelEntry('Aqua')]);

    expect(await screen.findByText(/not a medical diagnosis/)).toBeOnTheScreen();
  });

  test('replaces Unknown text that names a disease', async () => {
    await scanEntries([buildLabelEntry('Aqua'), buildUnknownEntry('Eczema Relief Complex')]);

    expect(
      await screen.findByText('Consider referral to a medical professional.'),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Eczema/)).toBeNull();
  });

  test('checks against the chosen client', async () => {
    await scanEntries([buildLabelEntry('Glycerin'), buildLabelEntry('Parfum')]);

    await pressButton(/Who is it for/);
    await pressButton(/Maya R\./);

    expect(await screen.findByText('1 matches Maya’s sensitivities')).toBeOnTheScreen();
    expect(screen.getByText('Glycerin matches “glycerin”.')).toBeOnTheScreen();
  });

  test('the Flagged filter hides unflagged entries', async () => {
    await scanEntries([buildLabelEntry('Aqua'), buildLabelEntry('Isopropyl Myristate')]);

    await pressControl('radio', 'Flagged 1');

    expect(screen.getByText('Isopropyl Myristate')).toBeOnTheScreen();
    expect(screen.queryByText('Aqua')).toBeNull();
  });

  test('saving stores the named scan and clears the scanner', async () => {
    const ingredients = [buildLabelEntry('Aqua')];
    await scanEntries(ingredients);

    await pressButton('Save scan');
    await typeText('Product name', ' Toner ');
    await pressButton('Add to saved scans');
    await screen.findByText('Saved scan');
    await pressButton('Back');

    expect(await readStoredRecords('labelScans')).toMatchObject([
      { productName: 'Toner', ingredients },
    ]);
    expect(await screen.findByLabelText('Ingredient list')).toHaveDisplayValue('');
  });
});

describe('saved scan', () => {
  test('unanswered sensitivities never read as no match', async () => {
    await openSavedScan({}, [buildProfile({ sensitivities: null })]);

    expect(await screen.findByText('Not checked for sensitivities')).toBeOnTheScreen();
    expect(screen.queryByText(/No match/)).toBeNull();
  });

  test('warns about an ingredient that a contraindication rules out', async () => {
    const profile = buildProfile({ contraindications: ['pregnant_or_nursing'] });

    await openSavedScan({ ingredients: [buildLabelEntry('Retinol')] }, [profile]);

    expect(await screen.findByText(/This lists Retinol\. .*pregnancy/)).toBeOnTheScreen();
  });

  test('unanswered contraindications never read as none', async () => {
    await openSavedScan({ ingredients: [buildLabelEntry('Retinol')] });

    expect(await screen.findByText('Not for everyone')).toBeOnTheScreen();
  });

  test('follows a sensitivity that is added later', async () => {
    await openSavedScan();

    await pressButton(/Glycerin/);
    await pressButton('Add to sensitivities');
    await screen.findByText('Edit sensitivities');
    await pressButton('Back');

    expect(await screen.findByText('2 match your sensitivities')).toBeOnTheScreen();
  });

  test('is checked for the user once its client is gone', async () => {
    await openSavedScan({ personId: 'deleted-client' });

    expect(await screen.findByText('1 matches your sensitivities')).toBeOnTheScreen();
  });

  test('choosing a close name resolves an Unknown entry', async () => {
    await openSavedScan({ ingredients: [buildUnknownEntry('Limonxne')] });

    await pressButton(/Limonxne/);
    await pressButton('Limonene');

    expect(await screen.findByText('Limonene matches “fragrance”.')).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    await openSavedScan();

    await pressButton('Rename or delete');
    await pressButton('Rename scan');
    await typeText('Product name', 'Night cream');
    await pressButton('Save name');

    expect(await screen.findByRole('heading', { name: 'Night cream' })).toBeOnTheScreen();
  });

  test('is deleted after a confirmation', async () => {
    await openSavedScan();

    await pressButton('Rename or delete');
    await pressButton('Delete scan');
    await screen.findByText('Delete this scan?');
    await pressButton('Delete scan');

    expect(await screen.findByText('No saved scans yet')).toBeOnTheScreen();
  });
});
