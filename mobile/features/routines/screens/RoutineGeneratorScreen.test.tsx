import { screen } from '@testing-library/react-native';

import { disclaimerTexts } from '@/components/ui';
import type { Client } from '@/features/people';
import type { ApiSchemas } from '@/lib/api';
import { addCalendarDays, getToday } from '@/lib/dates';
import { REFERRAL_MESSAGE } from '@/lib/diseaseFilter';
import { buildClient, buildPhoto } from '@/test/builders/people';
import { buildAnalysis } from '@/test/builders/photoResults';
import { buildRoutine } from '@/test/builders/routines';
import { type FakeResponse, UNREACHABLE } from '@/test/FakeServer';
import { pressButton, pressControl } from '@/test/interactions';
import { connectBilling, renderPremiumApp } from '@/test/premium';
import { openScreen, readStoredRecords, renderApp } from '@/test/renderApp';

const ROUTE = 'POST /routines/generate';
const draftStep: ApiSchemas['DraftStep'] = {
  order: 1,
  time: 'am',
  product: 'Azelaic acid cream',
  action: 'Apply',
  frequency: 'Mon, Thu',
  weekdays: [1, 4],
  startAfterDays: 14,
  actives: ['Azelaic Acid'],
  reason: 'For dark spots.',
  instructions: 'Apply a thin layer.',
};
const draft: ApiSchemas['RoutineDraft'] = {
  steps: [draftStep],
  botanicalOptions: [{ ...draftStep, product: 'Green tea serum', actives: [] }],
  notes: [],
};

async function launchApp({
  client = {} as Partial<Client>,
  response = { data: draft } as FakeResponse,
  records = {},
} = {}) {
  const { services } = await renderPremiumApp({
    records: { clients: [buildClient(client)], ...records },
  });
  services.server.setHandler(ROUTE, response);
  await openScreen('Routines', { personId: 'client-maya' });
  return services.server;
}

async function generateDraft() {
  await pressButton('Generate clinical routine');
  await pressButton('Confirm and generate');
}

async function saveRoutine() {
  await pressButton('Save routine');
  await screen.findByText('Routine saved');
  return readStoredRecords('routines');
}

test('without premium, the paywall opens', async () => {
  await renderApp({ services: connectBilling().services });
  await openScreen('Routines', { personId: 'me' });
  await pressButton('Generate clinical routine');
  expect(await screen.findByText('Lamella Premium')).toBeVisible();
});

test('the request has the confirmed answers and the latest scores, and no name', async () => {
  const photo = buildPhoto({ remoteKey: crypto.randomUUID() });
  const analysis = { congestion: 60, photodamage: 20, aging: 10 };
  const server = await launchApp({
    client: { concerns: ['dark_spots'], sensitivities: ['nuts'] },
    records: { photos: [photo], analyses: [buildAnalysis(photo.id, analysis)] },
  });
  await pressButton('Generate clinical routine');
  await pressControl('checkbox', 'Pregnant or nursing');
  await pressButton('Confirm and generate');
  await screen.findByText('Azelaic acid cream');

  const contraindications = ['pregnant_or_nursing'];
  expect(server.getRequests(ROUTE)[0].body).toEqual({
    skinType: 'combination',
    concerns: ['dark_spots'],
    sensitivities: ['nuts'],
    contraindications,
    analysis,
  });
  expect(await readStoredRecords('clients')).toMatchObject([{ contraindications }]);
});

test('unanswered contraindications block the request', async () => {
  const server = await launchApp({ client: { contraindications: null } });
  await generateDraft();
  expect(screen.getByText('Check a contraindication or “None of these”.')).toBeVisible();
  expect(server.getRequests(ROUTE)).toEqual([]);
});

test('a draft opens unsaved in the editor, with the disclaimer', async () => {
  await launchApp();
  await generateDraft();
  await screen.findByText('Azelaic acid cream');
  expect(screen.getByText(disclaimerTexts.nonMedical)).toBeVisible();
  expect(await readStoredRecords('routines')).toEqual([]);
});

test('a saved draft keeps its start dates and an added botanical option', async () => {
  await launchApp();
  await generateDraft();
  await pressButton('Add Green tea serum');
  expect(await saveRoutine()).toMatchObject([
    {
      ownerId: 'client-maya',
      generated: true,
      steps: [{ startDate: addCalendarDays(getToday(), 14) }, { product: 'Green tea serum' }],
    },
  ]);
});

test('a disease name in a step or a note is replaced', async () => {
  const step = { ...draftStep, reason: 'Treats rosacea.', instructions: 'Dab on ACNE.' };
  await launchApp({
    response: { data: { steps: [step], botanicalOptions: [], notes: ['Likely melasma.'] } },
  });
  await generateDraft();
  expect(await saveRoutine()).toMatchObject([
    {
      steps: [{ reason: REFERRAL_MESSAGE, instructions: REFERRAL_MESSAGE }],
      notes: [REFERRAL_MESSAGE],
    },
  ]);
});

test('an unreachable server shows "Needs a connection" and keeps the form', async () => {
  await launchApp({ response: UNREACHABLE });
  await generateDraft();
  expect(await screen.findByText('Needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Confirm and generate' })).toBeEnabled();
});

test.each([
  ['Cancel', [4]],
  ['Replace the current steps', [1]],
  ['Open as a new routine', [1, 4]],
])(
  'over existing steps, the answer %j saves routines with %j steps',
  async (answer, expectedCounts) => {
    await launchApp({
      records: { routines: [buildRoutine({ ownerId: 'client-maya', name: 'Winter' })] },
    });
    await pressButton('Winter');
    await generateDraft();
    await screen.findByText('Your draft is ready');
    await pressButton(answer);
    const routines = await saveRoutine();
    expect(routines.map(({ steps }) => steps.length).sort()).toEqual(expectedCounts);
  },
);
