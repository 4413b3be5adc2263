import type { Catalog, Course, LessonSummary } from '@/features/content';
import type { CareerStage } from '@/features/profile';

import type { LessonCompletion, QuizResult, ReadingPosition } from './schema';

export type LessonStatus = 'completed' | 'next' | 'locked';

export interface CourseProgress {
  course: Course;
  lessons: (LessonSummary & { status: LessonStatus })[];
  completedLessonCount: number;
  /** Undefined when every lesson is complete. */
  nextLesson: LessonSummary | undefined;
  /** Newest first. */
  results: QuizResult[];
  bestScore: number | null;
  isPassed: boolean;
  /** Each lesson and the quiz count as one step. */
  completedFraction: number;
  /** Null for a course that was never started. */
  lastActivityAt: string | null;
}

export interface StudyRecords {
  completions: readonly LessonCompletion[];
  positions: readonly ReadingPosition[];
  results: readonly QuizResult[];
}

export function calculateCourseProgress(
  course: Course,
  catalogLessons: Catalog['lessons'],
  records: StudyRecords,
): CourseProgress {
  function isInCourse({ courseId }: { courseId: string }): boolean {
    return courseId === course.id;
  }

  const lessons = catalogLessons.filter(isInCourse);
  const completions = records.completions.filter(isInCourse);
  const results = records.results
    .filter(isInCourse)
    .sort((left, right) => right.takenAt.localeCompare(left.takenAt));
  const remainingLessons = lessons.filter(
    (lesson) => !completions.some(({ id }) => id === lesson.id),
  );
  const [nextLesson] = remainingLessons;
  const completedLessonCount = lessons.length - remainingLessons.length;
  const isPassed = results.some(({ passed }) => passed);
  const activityTimestamps = [
    ...completions.map(({ completedAt }) => completedAt),
    ...records.positions.filter(isInCourse).map(({ updatedAt }) => updatedAt),
    ...results.map(({ takenAt }) => takenAt),
  ];

  function getLessonStatus(lesson: LessonSummary): LessonStatus {
    if (lesson === nextLesson) return 'next';
    return remainingLessons.includes(lesson) ? 'locked' : 'completed';
  }

  return {
    course,
    lessons: lessons.map((lesson) => ({ ...lesson, status: getLessonStatus(lesson) })),
    completedLessonCount,
    nextLesson,
    results,
    bestScore: results.length > 0 ? Math.max(...results.map(({ score }) => score)) : null,
    isPassed,
    completedFraction: isPassed ? 1 : completedLessonCount / (lessons.length + 1),
    lastActivityAt: activityTimestamps.sort().at(-1) ?? null,
  };
}

/** Keeps the courses for `stage`, and any other that was started. A null `stage` keeps all. */
export function filterCurriculum(
  courses: readonly CourseProgress[],
  stage: CareerStage | null,
): CourseProgress[] {
  return courses.filter(
    ({ course, lastActivityAt }) => !stage || course.stage.includes(stage) || lastActivityAt,
  );
}

/** Returns the most recently studied course that is not passed, or else the first such course. */
export function findCurrentCourse(courses: readonly CourseProgress[]): CourseProgress | undefined {
  return courses
    .filter(({ isPassed }) => !isPassed)
    .sort((left, right) =>
      (right.lastActivityAt ?? '').localeCompare(left.lastActivityAt ?? ''),
    )[0];
}
