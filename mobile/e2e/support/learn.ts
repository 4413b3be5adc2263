import type { Content } from '@/features/content';
import { buildCompletions } from '@/test/builders/learn';

import { API_URL } from './addresses';
import { expect, test as base } from './fixtures';
import type { LaunchOptions, Phone } from './Phone';

export const test = base.extend<{ content: Content }>({
  async content({ request }, provide) {
    await provide(await (await request.get(`${API_URL}/content`)).json());
  },
});

export async function openCourse(phone: Phone, title: string) {
  await phone.openTab('Learn');
  await phone.getControl('radio', 'All').click();
  await phone.pressButton(title);
}

/** Launches with every lesson of the first course complete, and opens its quiz. */
export async function launchIntoQuiz(
  phone: Phone,
  { courses }: Content,
  records?: LaunchOptions['records'],
) {
  await phone.launchApp({
    records: { lessonCompletions: buildCompletions(courses[0]), ...records },
  });
  await openCourse(phone, courses[0].title);
  await phone.pressButton('Take the quiz');
}

export async function chooseAnswer({ page }: Phone, content: Content, isCorrect: boolean) {
  const answers = page.getByRole('radiogroup', { name: 'Answers' });
  await expect(answers).toBeVisible();
  const headings = await page.getByRole('heading').allTextContents();
  const { options, correctIndex } = content.quizQuestions.find(({ prompt }) =>
    headings.includes(prompt),
  )!;
  const name = options[(correctIndex + (isCorrect ? 0 : 1)) % options.length];
  await answers.getByRole('radio', { name, exact: true }).click();
}

export async function completeQuiz(phone: Phone, content: Content, correctCount: number) {
  for (let questionNumber = 1; questionNumber <= 20; questionNumber += 1) {
    await expect(phone.getText(`Question ${questionNumber} of 20`)).toBeVisible();
    await chooseAnswer(phone, content, questionNumber <= correctCount);
    await phone.pressButton(questionNumber < 20 ? 'Next' : 'Submit quiz');
  }
}
