import { fireEvent, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { buildArticle, buildCourse, buildLesson } from '@/test/builders/content';
import { buildCompletions } from '@/test/builders/learn';
import { buildPersonalProfile, buildProfile } from '@/test/builders/people';
import { selectOption } from '@/test/fields';
import { pressButton, pressControl, pressGuardedButton, typeText } from '@/test/interactions';
import { openScreen, setOnline } from '@/test/renderApp';
import { renderAppWithContent } from '@/test/renderAppWithContent';

describe('the Learn tab', () => {
  const courses = [
    buildCourse(),
    buildCourse({ id: 'teaching', title: 'Teaching', stage: ['instructor'] }),
  ];

  it('lists the courses of the user’s stage', async () => {
    await renderAppWithContent({ courses });
    await pressControl('tab', 'Learn');
    expect(await screen.findByText('The Skin Barrier')).toBeOnTheScreen();
    expect(screen.queryByText('Teaching')).toBeNull();
  });

  it('filters by another stage', async () => {
    await renderAppWithContent({ courses });
    await pressControl('tab', 'Learn');
    await pressControl('radio', 'Instructor');
    expect(screen.getByText('Teaching')).toBeOnTheScreen();
  });

  it('lists no hands-on or teaching course on the Personal path', async () => {
    await renderAppWithContent(
      { courses: [buildCourse({ stage: ['consultant'] }), ...courses.slice(1)] },
      { profile: [buildPersonalProfile()] },
    );
    await pressControl('tab', 'Learn');
    expect(await screen.findByText('2 lessons · 10 min read')).toBeOnTheScreen();
    expect(screen.queryByText('Teaching')).toBeNull();
  });

  it('shows habit articles and no CEU wording on the Personal path', async () => {
    await renderAppWithContent(
      { articles: [buildArticle({ collection: 'habits', title: 'Sleep well' })] },
      { profile: [buildPersonalProfile({ state: 'TX' })] },
    );
    await pressControl('tab', 'Learn');
    expect(await screen.findByText('Sleep well')).toBeOnTheScreen();
    expect(screen.queryByText(/CEU/)).toBeNull();
  });
});

describe('a course', () => {
  it('shows its accreditation number in the user’s state', async () => {
    await renderAppWithContent();
    await openScreen('Course', { courseId: 'barrier' });
    expect(await screen.findByText('Accredited in Texas · No. TEST-0001')).toBeOnTheScreen();
  });

  it('says that it earns study hours in another state', async () => {
    await renderAppWithContent({}, { profile: [buildProfile({ state: 'OH' })] });
    await openScreen('Course', { courseId: 'barrier' });
    expect(await screen.findByText(/A pass records 1 study hour/)).toBeOnTheScreen();
  });

  it('locks later lessons and the quiz', async () => {
    await renderAppWithContent();
    await openScreen('Course', { courseId: 'barrier' });
    expect(await screen.findByRole('button', { name: /Lipids/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Opens after the last lesson/ })).toBeDisabled();
  });
});

describe('a lesson', () => {
  const videoUrl = 'https://videos.test/layers.mp4';

  it('leads to the next one when it is completed', async () => {
    await renderAppWithContent();
    await openScreen('Lesson', { lessonId: 'barrier-1' });
    await pressGuardedButton('Complete and continue');
    expect(await screen.findByText('Ceramides seal the gaps.')).toBeOnTheScreen();
  });

  it('states the accreditation when the course page was skipped', async () => {
    await renderAppWithContent({}, { profile: [buildProfile({ state: 'OH' })] });
    await openScreen('Lesson', { lessonId: 'barrier-1' });
    expect(await screen.findByText('Not accredited in Ohio')).toBeOnTheScreen();
  });

  it('stays closed when it is reached out of order', async () => {
    await renderAppWithContent();
    await openScreen('Lesson', { lessonId: 'barrier-2' });
    expect(await screen.findByText('Lessons open in order')).toBeOnTheScreen();
  });

  it('is offered on Home once the one before it is complete', async () => {
    await renderAppWithContent({}, { lessonCompletions: buildCompletions(buildCourse(), 1) });
    await fireEvent.press(await screen.findByText('Lipids'));
    expect(await screen.findByText('Ceramides seal the gaps.')).toBeOnTheScreen();
  });

  it('plays its video', async () => {
    await renderAppWithContent({ lessons: [buildLesson({ videoUrl })] });
    await openScreen('Lesson', { lessonId: 'barrier-1' });
    await screen.findByLabelText('Lesson video');
    expect(useVideoPlayer).toHaveBeenCalledWith(videoUrl);
  });

  it('pauses its video under another screen', async () => {
    await renderAppWithContent({ lessons: [buildLesson({ videoUrl })] });
    await openScreen('Lesson', { lessonId: 'barrier-1' });
    const { player } = (await screen.findByLabelText('Lesson video')).props;
    await openScreen('CellTurnover');
    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('says that its video needs a connection', async () => {
    const services = await renderAppWithContent({ lessons: [buildLesson({ videoUrl })] });
    await openScreen('Lesson', { lessonId: 'barrier-1' });
    await screen.findByLabelText('Lesson video');
    await setOnline(services, false);
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('a progress card', () => {
  it('reports the user’s lessons', async () => {
    const { printer } = await renderAppWithContent(
      {},
      { lessonCompletions: buildCompletions(buildCourse(), 1) },
    );
    await openScreen('StudyProgress');
    await pressButton('Share progress card');
    expect(printer.createPdf.mock.lastCall[0]).toContain('1 of 2 lessons completed');
  });

  it('prints a name that the user adds', async () => {
    const { printer } = await renderAppWithContent();
    await openScreen('StudyProgress');
    await pressButton('Add your name');
    await typeText('Full name', 'Dana Whitlock');
    await pressButton('Save name');
    await pressButton('Share progress card');
    expect(printer.createPdf.mock.lastCall[0]).toContain('Dana Whitlock');
  });

  it('prints a name that was corrected on the Personal path', async () => {
    const { printer } = await renderAppWithContent(
      {},
      { profile: [buildPersonalProfile({ name: 'Dnaa' })] },
    );
    await openScreen('StudyProgress');
    await pressButton('Change your name');
    await typeText('Full name', 'Dana');
    await pressButton('Save name');
    await pressButton('Share progress card');
    expect(printer.createPdf.mock.lastCall[0]).toContain('Dana');
  });

  it('prints what an instructor typed for a student', async () => {
    const { printer } = await renderAppWithContent(
      {},
      { profile: [buildProfile({ careerStage: 'instructor' })] },
    );
    await openScreen('StudyProgress');
    await pressButton('Fill in a student’s card');
    await typeText('Student’s name', '<b>Ana & Co');
    await selectOption('Course', 'The Skin Barrier');
    await pressControl('checkbox', 'Lipids');
    await typeText('Quiz score (optional)', '85%');
    await pressButton('Share student’s card');
    expect(printer.createPdf.mock.lastCall[0]).toMatch(
      /&lt;b&gt;Ana &amp; Co.*Quiz 85%, passed.*1 of 2 lessons/s,
    );
  });
});
