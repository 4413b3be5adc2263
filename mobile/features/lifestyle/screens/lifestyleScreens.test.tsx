import { screen } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/lib/dates';
import { buildLog, buildLogs, buildShortNightLogs } from '@/test/builders/lifestyle';
import { buildPersonalProfile } from '@/test/builders/people';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { openScreen, readStoredRecords, renderApp } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

const today = getToday();
const yesterday = addCalendarDays(today, -1);

async function openWithLogs(screenName: string, lifestyleLogs = []) {
  await renderAppWithContent({}, { profile: [buildPersonalProfile()], lifestyleLogs });
  await openScreen(screenName);
}

async function saveAndReadLogs() {
  await pressButton('Save');
  await screen.findByText('Your log is saved.');
  return readStoredRecords('lifestyleLogs');
}

describe('the lifestyle log', () => {
  it('stores today’s habits and concerns', async () => {
    await openWithLogs('LifestyleLog');
    await typeText('Sleep', '6,5');
    await pressControl('radio', '4');
    await pressControl('checkbox', 'Redness');
    expect(await saveAndReadLogs()).toMatchObject([
      { date: today, sleepH: 6.5, stress: 4, concerns: ['redness'] },
    ]);
  });

  it('keeps one entry a day', async () => {
    await openWithLogs('LifestyleLog', [buildLog(today)]);
    await pressButton('Increase Sleep');
    expect(await saveAndReadLogs()).toEqual([buildLog(today, { sleepH: 8.5 })]);
  });

  it('starts from the last habits and no concerns', async () => {
    await openWithLogs('LifestyleLog', [buildLog(yesterday, { waterL: 3, concerns: ['redness'] })]);
    expect(await saveAndReadLogs()).toContainEqual(buildLog(today, { waterL: 3 }));
  });

  it('keeps today’s edits while an earlier day is edited', async () => {
    await openWithLogs('LifestyleLog');
    await typeText('Sleep', '9');
    await pressButton('Previous day');
    await typeText('Sleep', '5');
    expect(await saveAndReadLogs()).toMatchObject([
      { date: today, sleepH: 9 },
      { date: yesterday, sleepH: 5 },
    ]);
  });

  it('offers no future day', async () => {
    await openWithLogs('LifestyleLog');
    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  it('undoes a deletion', async () => {
    await openWithLogs('LifestyleLog', [buildLog(today)]);
    await pressButton('Delete this log');
    await pressButton('Undo');
    await screen.findByText('Today · logged');
    expect(await readStoredRecords('lifestyleLogs')).toEqual([buildLog(today)]);
  });
});

describe('insights', () => {
  it('count only the logs of the last 14 days', async () => {
    await openWithLogs('Insights', buildLogs(addCalendarDays(today, -8), Array(7).fill({})));
    expect(screen.getByText('Log 7 days to see insights.')).toBeOnTheScreen();
    expect(screen.getByText('6 of 7 days logged')).toBeOnTheScreen();
  });

  it('say when the logs show no pattern', async () => {
    await openWithLogs('Insights', buildLogs(today, Array(7).fill({})));
    expect(screen.getByText('No clear pattern yet')).toBeOnTheScreen();
  });

  it('chart the chosen habit', async () => {
    await openWithLogs('Insights', buildShortNightLogs(today));
    await pressControl('radio', 'Sun');
    expect(screen.getByText('15 min')).toBeOnTheScreen();
  });
});

test('a professional reaches the log through "Me"', async () => {
  await renderApp();
  await openScreen('Client', { personId: 'me' });
  await pressControl('radio', 'Routines');
  await pressButton('Lifestyle Log');
  expect(await screen.findByText('Concern Checklist')).toBeOnTheScreen();
});

test('the log shows water in fluid ounces too', async () => {
  await renderApp();
  await openScreen('LifestyleLog');
  expect(await screen.findByText('68 oz')).toBeOnTheScreen();
});
