import { buildCourse, buildLesson } from '@/test/builders/content';
import { buildCompletions } from '@/test/builders/learn';

import { calculateCourseProgress, filterCurriculum, findCurrentCourse } from './courseProgress';

function calculateProgress({
  id = 'barrier',
  lessonIds = ['a', 'b', 'c'],
  completedIds = [],
  scores = [],
}) {
  return calculateCourseProgress(
    buildCourse({ id }),
    lessonIds.map((lessonId) => buildLesson({ id: lessonId, courseId: id })),
    {
      completions: buildCompletions(buildCourse({ id, lessonIds: completedIds })),
      positions: [],
      results: scores.map((score, index) => ({
        courseId: id,
        score,
        passed: score >= 80,
        takenAt: `2027-01-0${index + 1}T12:00:00.000Z`,
      })),
    },
  );
}

function listStatuses({ lessons }) {
  return lessons.map(({ status }) => status);
}

describe('calculateCourseProgress', () => {
  it('opens lessons in order', () => {
    expect(listStatuses(calculateProgress({ completedIds: ['a'] }))).toEqual([
      'completed',
      'next',
      'locked',
    ]);
  });

  it('keeps completed lessons open when an editor inserts one before them', () => {
    const progress = calculateProgress({ lessonIds: ['new', 'a'], completedIds: ['a'] });
    expect(listStatuses(progress)).toEqual(['next', 'completed']);
  });

  it('does not count a completed lesson that was unpublished', () => {
    expect(calculateProgress({ completedIds: ['a', 'removed'] }).completedLessonCount).toBe(1);
  });

  it('keeps a pass after a failed retake', () => {
    expect(calculateProgress({ scores: [90, 40] })).toMatchObject({
      isPassed: true,
      bestScore: 90,
    });
  });
});

describe('choosing courses', () => {
  const passedCourse = calculateProgress({ id: 'passed', scores: [100] });
  const newCourse = calculateProgress({ id: 'new' });
  const startedCourse = calculateProgress({ id: 'started', completedIds: ['a'] });

  it('continues a started course before a new one', () => {
    expect(findCurrentCourse([newCourse, startedCourse])).toBe(startedCourse);
  });

  it('moves on from a passed course', () => {
    expect(findCurrentCourse([passedCourse, newCourse])).toBe(newCourse);
  });

  it('keeps a started course in the curriculum of another stage', () => {
    expect(filterCurriculum([newCourse, startedCourse], 'master')).toEqual([startedCourse]);
  });
});
