import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { buildStateRule } from '@/test/builders/ceu';
import { buildQuizQuestions } from '@/test/builders/content';
import { buildLabelEntry, buildLabelScan } from '@/test/builders/labels';
import { buildClient, buildPhoto } from '@/test/builders/people';
import { buildMeasurement } from '@/test/builders/photoResults';
import { buildRoutine } from '@/test/builders/routines';
import {
  doubleTapButton,
  pressButton,
  pressControl,
  pressGuardedButton,
  typeText,
} from '@/test/interactions';
import { renderPremiumApp } from '@/test/premium';
import { openScreen, readStoredRecords } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

const client = buildClient();
const photo = buildPhoto();
const personId = client.id;

/** Opens `route` above another screen, which a repeated `goBack` would close. */
async function openRoute(route: string, params?: object) {
  await renderAppWithContent(
    {
      quizQuestions: buildQuizQuestions(1),
      stateRequirements: [buildStateRule({ hoursRequired: 0, categoryMins: [] })],
    },
    {
      clients: [client],
      photos: [photo],
      routines: [buildRoutine()],
      labelScans: [buildLabelScan({ id: 'scan-1' })],
      missedQuestions: [{ id: 'question-0' }],
    },
  );
  await openScreen('Terms');
  await openScreen(route, params);
}

function countWrites(collectionName: string) {
  const { calls } = jest.mocked(AsyncStorage.multiSet).mock;
  return calls.filter(([pairs]) => pairs.some(([key]) => key.includes(`:${collectionName}:`)))
    .length;
}

const saves = [
  {
    route: 'CeuEntry',
    button: 'Save hours',
    collection: 'ceuEntries',
    async fillForm() {
      await typeText('Course title', 'Peels');
      await typeText('Provider', 'Hill Country');
      await typeText('Hours', '2');
    },
  },
  { route: 'CeuRequirement', button: 'Save required hours', collection: 'ownRequirements' },
  {
    route: 'CeuTracker',
    button: 'Save goal',
    collection: 'ceuSettings',
    async fillForm() {
      await pressButton('Personal goal');
      await typeText('Goal in hours', '6');
    },
  },
  {
    route: 'License',
    button: 'Save details',
    collection: 'profile',
    fillForm: () => typeText('Full name', 'Dana'),
  },
  {
    route: 'Path',
    button: 'Save changes',
    collection: 'profile',
    fillForm: () => pressControl('radio', 'Personal'),
  },
  {
    route: 'SkinProfile',
    params: { personId },
    button: 'Save changes',
    collection: 'clients',
    fillForm: () => pressControl('radio', 'Dry'),
  },
  {
    route: 'ClientForm',
    button: 'Save client',
    collection: 'clients',
    fillForm: () => typeText('Name', 'Lena'),
  },
  {
    route: 'GeneralNotes',
    params: { personId },
    button: 'Save notes',
    collection: 'clients',
    fillForm: () => typeText('About Maya', 'No steam'),
  },
  {
    route: 'VisitNote',
    params: { personId },
    button: 'Save note',
    collection: 'visitNotes',
    fillForm: () => typeText('Note', 'Enzyme mask'),
  },
  {
    route: 'PhotoForm',
    params: { photoId: photo.id },
    button: 'Save changes',
    collection: 'photos',
    fillForm: () => typeText('Note', 'Calmer'),
  },
  { route: 'LifestyleLog', button: 'Save log', collection: 'lifestyleLogs' },
  {
    route: 'Routine',
    params: { routineId: 'routine-1' },
    button: 'Save routine',
    collection: 'routines',
    fillForm: () => typeText('Routine name', 'Winter'),
  },
  {
    route: 'RoutineBuilder',
    params: { personId },
    button: 'Save routine',
    collection: 'routines',
    async fillForm() {
      for (let pageIndex = 0; pageIndex < 3; pageIndex += 1) await pressGuardedButton('Continue');
    },
  },
  {
    route: 'Ingredient',
    params: { inci: 'Retinol' },
    button: 'Add to sensitivities',
    collection: 'profile',
  },
  {
    route: 'LabelResult',
    params: { entries: [buildLabelEntry('Aqua')] },
    button: 'Add to saved scans',
    collection: 'labelScans',
    async fillForm() {
      await pressButton('Save scan');
      await typeText('Product name', 'Toner');
    },
  },
  {
    route: 'SavedScan',
    params: { scanId: 'scan-1' },
    button: 'Save name',
    collection: 'labelScans',
    async fillForm() {
      await pressButton('Rename or delete');
      await pressButton('Rename scan');
      await typeText('Product name', 'Toner');
    },
  },
  {
    route: 'Quiz',
    params: { courseId: 'barrier' },
    button: 'Submit quiz',
    collection: 'quizResults',
    fillForm: () => pressControl('radio', 'Right'),
  },
  {
    route: 'StudyProgress',
    button: 'Save name',
    collection: 'profile',
    async fillForm() {
      await pressButton('Add your name');
      await typeText('Full name', 'Dana');
    },
  },
];

describe('a double tap on a save button', () => {
  it.each(saves)(
    'in $route writes once and closes at most one screen',
    async ({ route, params, fillForm, button, collection }) => {
      await openRoute(route, params);
      await fillForm?.();
      jest.mocked(AsyncStorage.multiSet).mockClear();
      await doubleTapButton(button);
      await waitFor(() => expect(countWrites(collection)).toBe(1));
      expect(navigationRef.getRootState().routes.map(({ name }) => name)).toContain('Terms');
    },
  );

  it('in onboarding writes the profile once', async () => {
    await renderAppWithContent({}, { profile: [] });
    await pressControl('radio', 'Personal');
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await doubleTapButton('Continue');
    await screen.findByText('Latest insight');
    expect(countWrites('profile')).toBe(1);
  });

  it('on the home state step writes the profile once', async () => {
    await renderAppWithContent({}, { profile: [] });
    await pressButton('Continue');
    await pressButton('Continue');
    await pressControl('radio', 'Texas');
    jest.mocked(AsyncStorage.multiSet).mockClear();
    await doubleTapButton('Continue with Texas');
    await screen.findByText('Next lesson');
    expect(countWrites('profile')).toBe(1);
  });

  it('in SkinAnalyzer stores one photo', async () => {
    const { services } = await renderPremiumApp();
    services.server.setHandler('POST /analysis', { data: buildMeasurement() });
    await openScreen('SkinAnalyzer', { personId: 'me' });
    await pressButton('Take a photo');
    await doubleTapButton('Save to your journal');
    await screen.findByText('Saved to your journal');
    expect(await readStoredRecords('photos')).toHaveLength(1);
  });
});

describe('a second tap on a button that replaced the first', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  afterEach(() => jest.useRealTimers());

  it.each([
    ['Lesson', { lessonId: 'barrier-1' }, 'Complete and continue', 'Lesson 2 of 2'],
    ['RoutineBuilder', { personId }, 'Continue', 'Which skin type fits best?'],
  ])('does not skip a page of %s', async (route, params, button, expectedText) => {
    await openRoute(route, params);
    await pressGuardedButton(button);
    await screen.findByText(expectedText);
    await pressButton(button);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not skip the explanation of a practice answer', async () => {
    await openRoute('Practice');
    await pressControl('radio', 'Right');
    await pressButton('Check answer');
    await pressButton('Continue');
    expect(screen.getByText('Explanation 0')).toBeOnTheScreen();
  });
});
