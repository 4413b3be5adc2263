import type { Page } from '@playwright/test';

import { buildCompletions } from '@/test/builders/learn';

import { expect } from './support/fixtures';
import { chooseAnswer, completeQuiz, launchIntoQuiz, openCourse, test } from './support/learn';

/** Longer than the query persister's throttle and the reading position's debounce. */
const PERSIST_DELAY_MS = 2000;

/** Returns the text of the lesson's elements that cross the right gutter or clip their content. */
function findOverflowingTexts(page: Page) {
  // Spans are measured through their block, since their own box includes a hanging space.
  return page.getByRole('article').evaluate((article) =>
    [...article.parentElement!.querySelectorAll('div, h1, svg, text')]
      .filter((element) => !element.closest('[role="progressbar"]'))
      .filter(
        (element) =>
          element.getBoundingClientRect().right > article.getBoundingClientRect().right + 1 ||
          element.scrollWidth > element.clientWidth + 1,
      )
      .map((element) => element.textContent),
  );
}

test('acceptance 2: passing the quiz at 85% adds the course’s hours and updates the ring', async ({
  phone,
  content,
}) => {
  const [course] = content.courses;
  await phone.launchApp();
  await openCourse(phone, course.title);
  await phone.pressButton('Start course');
  for (const index of course.lessonIds.keys()) {
    await expect(phone.getControl('heading', `Lesson ${index + 1} of`)).toBeVisible();
    await phone.pressButton('Complete and continue');
  }
  await phone.pressButton('Take the quiz');
  await completeQuiz(phone, content, 17);
  await expect(phone.getText('You passed')).toBeVisible();
  await expect(phone.getControl('progressbar', 'Score')).toHaveText('85%');

  await phone.pressButton('Back');
  await expect(phone.getText('You passed')).toBeHidden();
  await phone.pressButton('Back');
  await phone.openTab('Home');
  await expect(phone.getControl('progressbar', `${course.ceuHours} of 4 hours`)).toBeVisible();
  await phone.pressButton('Open tracker');
  await expect(phone.getControl('button', course.title)).toContainText(`${course.ceuHours} h`);
});

test('acceptance 3: scoring 70% adds no hours and offers a retake', async ({ phone, content }) => {
  await launchIntoQuiz(phone, content);
  await completeQuiz(phone, content, 14);
  await expect(phone.getControl('progressbar', 'Score')).toHaveText('70%');
  await phone.pressButton('Retake quiz');
  await expect(phone.getText('Question 1 of 20')).toBeVisible();

  await phone.restartApp();
  await expect(phone.getControl('progressbar', '0 of 4 hours')).toBeVisible();
});

test('a quiz survives a restart', async ({ phone, content }) => {
  await launchIntoQuiz(phone, content);
  await chooseAnswer(phone, content, true);
  await phone.pressButton('Next');
  await chooseAnswer(phone, content, true);
  const selectedAnswer = phone.page.getByLabel('Answers').getByRole('radio', { checked: true });
  const expectedText = await selectedAnswer.textContent();

  await phone.restartApp();
  await openCourse(phone, content.courses[0].title);
  await phone.pressButton('Resume quiz');
  await expect(phone.getText('Question 2 of 20')).toBeVisible();
  await expect(selectedAnswer).toHaveText(expectedText!);
});

test('a lesson that was never opened opens offline after a restart', async ({ phone, content }) => {
  await phone.launchApp();
  await expect(phone.getText(/Lesson 1 of/)).toBeVisible();
  await phone.page.waitForTimeout(PERSIST_DELAY_MS);
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await openCourse(phone, content.courses[0].title);
  await phone.pressButton('Start course');
  await expect(phone.page.getByRole('article')).toContainText('Key points');
});

test('a lesson resumes where the reader left it', async ({ phone, content }) => {
  await phone.launchApp();
  await openCourse(phone, content.courses[0].title);
  await phone.pressButton('Start course');
  const heading = phone.page.getByRole('article').getByRole('heading').nth(2);
  await heading.scrollIntoViewIfNeeded();
  await phone.page.waitForTimeout(PERSIST_DELAY_MS);

  await phone.restartApp();
  await phone.pressButton('Lesson 1 of');
  await expect(heading).toBeInViewport();
});

test('every lesson fits a 320-point screen', async ({ phone, content }) => {
  test.slow();
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.launchApp({
    records: { lessonCompletions: content.courses.flatMap((course) => buildCompletions(course)) },
  });
  for (const course of content.courses) {
    const lessons = content.lessons.filter(({ courseId }) => courseId === course.id);
    await openCourse(phone, course.title);
    await phone.pressButton(lessons[0].title);
    for (const lesson of lessons) {
      await expect(phone.getControl('heading', `Lesson ${lesson.order} of`)).toBeVisible();
      await expect.poll(() => findOverflowingTexts(phone.page), lesson.id).toEqual([]);
      await phone.pressButton('Continue');
    }
    await expect(phone.page.locator('article')).toHaveCount(0);
    await phone.pressButton('Back');
  }
});
