import { buildPersonalProfile } from '@/test/builders/people';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { SAVE_FAILED_MESSAGE } from '@/hooks/useCommit';
import { buildContent, buildCourse, buildQuizQuestions } from '@/test/builders/content';
import { pressButton, pressControl, pressGuardedButton } from '@/test/interactions';
import { openScreen, readStoredRecords, restartApp } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

const quizQuestions = buildQuizQuestions(1);

async function submitAnswer(option: string) {
  await openScreen('Quiz', { courseId: 'barrier' });
  await pressControl('radio', option);
  await pressButton('Submit quiz');
  await screen.findByText('Review your answers');
}

describe('a quiz', () => {
  it('records hours once over two passes', async () => {
    await renderAppWithContent({ quizQuestions });
    await submitAnswer('Right');
    await submitAnswer('Right');
    expect(screen.getByText(/hours already recorded/)).toBeOnTheScreen();
    expect(await readStoredRecords('ceuEntries')).toMatchObject([
      { courseId: 'barrier', hours: 1 },
    ]);
  });

  it('has no license wording on the Personal path', async () => {
    await renderAppWithContent({ quizQuestions }, { profile: [buildPersonalProfile()] });
    await submitAnswer('Right');
    expect(screen.queryByText(/CEU|accredited|license|added/i)).toBeNull();
  });

  it('records no hours on a fail', async () => {
    await renderAppWithContent({ quizQuestions });
    await submitAnswer('Wrong A');
    expect(await readStoredRecords('ceuEntries')).toEqual([]);
  });

  it('explains a missed question in the review', async () => {
    await renderAppWithContent({ quizQuestions });
    await submitAnswer('Wrong A');
    await pressButton('Review your answers');
    expect(await screen.findByText('Explanation 0')).toBeOnTheScreen();
  });

  it('resumes on the same question with its answer after a restart', async () => {
    const services = await renderAppWithContent();
    await openScreen('Quiz', { courseId: 'barrier' });
    await pressControl('radio', 'Right');
    await pressButton('Next');
    await pressControl('radio', 'Wrong B');
    const expectedPrompt = screen.getByText(/^Prompt/).props.children;

    await restartApp(services);
    await openScreen('Quiz', { courseId: 'barrier' });
    expect(await screen.findByText('Question 2 of 20')).toBeOnTheScreen();
    expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /Wrong B/ })).toBeChecked();
  });

  it('keeps the answers when the result cannot be stored', async () => {
    await renderAppWithContent({ quizQuestions });
    await openScreen('Quiz', { courseId: 'barrier' });
    await pressControl('radio', 'Right');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Submit quiz');
    await screen.findByText(SAVE_FAILED_MESSAGE);
    expect(screen.getByRole('radio', { name: /Right/ })).toBeChecked();
  });
});

describe('a certificate', () => {
  it('prints that an unaccredited course does not count for renewal', async () => {
    const courses = [buildCourse({ accreditationNo: null, accreditedStates: [] })];
    const { printer } = await renderAppWithContent({ courses, quizQuestions });
    await submitAnswer('Right');
    await pressButton('Print certificate');
    expect(printer.createPdf.mock.lastCall[0]).toContain('Not accredited for license renewal');
  });

  it('keeps its accreditation after the course is unpublished', async () => {
    const services = await renderAppWithContent({ quizQuestions });
    await submitAnswer('Right');
    services.server.setHandler('GET /content', {
      data: buildContent({ courses: [], lessons: [], quizQuestions: [] }),
    });
    await restartApp(services);
    await openScreen('StudyProgress');
    await screen.findByText('0 of 0 passed');
    await pressButton('The Skin Barrier');
    expect(await screen.findByText('Accredited in Texas · No. TEST-0001')).toBeOnTheScreen();
  });
});

describe('practice', () => {
  it.each([
    ['Right', /all caught up/],
    ['Wrong B', /1 left to practice/],
  ])('after the answer %j to a missed question reads %s', async (option, expectedText) => {
    await renderAppWithContent({ quizQuestions });
    await submitAnswer('Wrong A');
    await pressButton('Practice what you missed');
    await pressControl('radio', option);
    await pressButton('Check answer');
    await pressGuardedButton('Continue');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leaves out a missed question that was unpublished', async () => {
    await renderAppWithContent({}, { missedQuestions: [{ id: 'removed' }] });
    await openScreen('Practice');
    expect(await screen.findByText('Nothing to practice')).toBeOnTheScreen();
  });
});
