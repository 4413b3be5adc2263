import { buildCompletions } from '@/test/builders/learn';
import { buildPersonalProfile, buildProfile } from '@/test/builders/people';

import { API_URL } from '../support/addresses';
import { capturePdf, captureScreen } from '../support/capture';
import { expect } from '../support/fixtures';
import { chooseAnswer, completeQuiz, launchIntoQuiz, test } from '../support/learn';

const contentUrl = `${API_URL}/content`;
const headers = { 'Access-Control-Allow-Origin': '*' };

test('courses and lessons', async ({ phone, content }) => {
  const [course] = content.courses;
  await phone.launchApp({ records: { lessonCompletions: buildCompletions(course, 1) } });
  await phone.openTab('Learn');
  await expect(phone.getText('Study tools')).toBeVisible();
  await captureScreen(phone, 'learn/tab');
  await phone.pressButton(course.title);
  await captureScreen(phone, 'learn/course');
  await phone.pressButton('Continue with lesson 2');
  await captureScreen(phone, 'learn/lesson');
  await phone.getText('Key points').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'learn/lesson-end');
  await phone.pressButton('Show lessons');
  await captureScreen(phone, 'learn/lesson-list');
});

test('passed quiz', async ({ phone, content }) => {
  await launchIntoQuiz(phone, content, { profile: [buildProfile({ licenseNumber: '1820447' })] });
  await completeQuiz(phone, content, 17);
  await phone.pressButton('Add your name');
  await phone.typeText('Full name', 'Dana Whitlock');
  await captureScreen(phone, 'learn/add-name');
  await phone.pressButton('Save name');
  await captureScreen(phone, 'learn/quiz-passed');
  await capturePdf(phone, 'Print certificate', 'learn/certificate');
  await phone.pressButton('Back');
  await phone.pressButton('View certificate');
  await captureScreen(phone, 'learn/certificate');
});

test('failed quiz', async ({ phone, content }) => {
  await launchIntoQuiz(phone, content);
  await chooseAnswer(phone, content, true);
  await phone.pressButton('Next');
  await chooseAnswer(phone, content, true);
  await captureScreen(phone, 'learn/quiz-question');
  await phone.pressButton('Previous');
  await completeQuiz(phone, content, 14);
  await captureScreen(phone, 'learn/quiz-failed');
  await phone.pressButton('Review your answers');
  await captureScreen(phone, 'learn/quiz-review');
});

test('practice', async ({ phone, content }) => {
  await phone.launchApp({ records: { missedQuestions: [{ id: content.quizQuestions[0].id }] } });
  await phone.openTab('Learn');
  await phone.pressButton('Practice');
  await chooseAnswer(phone, content, true);
  await phone.pressButton('Check answer');
  await captureScreen(phone, 'learn/practice-answer');
  await phone.pressButton('Continue');
  await captureScreen(phone, 'learn/practice-complete');
  await phone.pressButton('Done');
  await phone.pressButton('Practice');
  await captureScreen(phone, 'learn/practice-empty');
});

test('progress cards', async ({ phone, content }) => {
  const [course] = content.courses;
  await phone.launchApp({
    records: {
      profile: [buildProfile({ careerStage: 'instructor', name: 'Dana Whitlock' })],
      lessonCompletions: buildCompletions(course, 3),
    },
  });
  await phone.openTab('Learn');
  await phone.pressButton('Your progress');
  await captureScreen(phone, 'learn/progress');
  await capturePdf(phone, 'Share progress card', 'learn/progress-card');
  await phone.pressButton('Fill in a student’s card');
  await phone.pressButton('Share student’s card');
  await captureScreen(phone, 'learn/student-card-errors');
  await phone.typeText('Student’s name', 'Amara Okafor');
  await phone.selectOption('Course', course.title);
  await phone.page.getByRole('checkbox').first().click();
  await phone.typeText('Note (optional)', 'Strong on structure. Review the barrier lipids next.');
  await captureScreen(phone, 'learn/student-card');
  await capturePdf(phone, 'Share student’s card', 'learn/student-card');
});

test('personal path', async ({ phone }) => {
  await phone.launchApp({ records: { profile: [buildPersonalProfile()] } });
  await phone.openTab('Learn');
  await expect(phone.getText('Study tools')).toBeVisible();
  await captureScreen(phone, 'learn/tab-personal');
  await phone.pressButton('See all');
  await captureScreen(phone, 'learn/habit-articles');
});

test('first download and an unaccredited course', async ({ phone, content }) => {
  await phone.page.route(contentUrl, () => {});
  await phone.launchApp();
  await phone.openTab('Learn');
  await captureScreen(phone, 'learn/tab-loading');

  await phone.page.route(contentUrl, (route) => route.abort());
  await phone.restartApp();
  await phone.openTab('Learn');
  await captureScreen(phone, 'learn/tab-offline');

  await phone.page.route(contentUrl, (route) => route.fulfill({ status: 500, headers }));
  await phone.pressButton('Try again');
  await captureScreen(phone, 'learn/tab-error');

  const course = { ...content.courses[0], accreditationNo: null, accreditedStates: [] };
  await phone.page.route(contentUrl, (route) =>
    route.fulfill({ json: { ...content, courses: [course] }, headers }),
  );
  await phone.restartApp();
  await phone.pressButton('Lesson 1 of');
  await captureScreen(phone, 'learn/course-not-accredited');
});

test('a video that fails, and a lesson that is unpublished', async ({ phone, content }) => {
  const videoUrl = `${API_URL}/video.mp4`;
  let lessons = content.lessons.map((lesson) => ({ ...lesson, videoUrl }));
  await phone.page.route(videoUrl, (route) => route.abort());
  await phone.page.route(contentUrl, (route) =>
    route.fulfill({ json: { ...content, lessons }, headers }),
  );
  await phone.launchApp();
  await phone.pressButton('Lesson 1 of');
  await phone.pressButton('Start course');
  await expect(phone.getText('video didn’t load')).toBeVisible();
  await captureScreen(phone, 'learn/lesson-video-error');
  await phone.setAirplaneMode(true);
  await captureScreen(phone, 'learn/lesson-video-offline');
  lessons = [];
  await phone.setAirplaneMode(false);
  await expect(phone.getText('No longer available')).toBeVisible();
  await captureScreen(phone, 'learn/lesson-unpublished');
});
