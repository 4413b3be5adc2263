import { formatCourseHours, isAccreditedIn } from '@/features/ceu';
import { sumValues } from '@/lib/numbers';
import { formatCount } from '@/lib/text';

import type { CourseProgress } from './courseProgress';
import type { Learner } from './hooks/useLearner';

/** Formats "5 lessons · 1 CEU hour", or "5 lessons · 30 min read" on the Personal path. */
export function describeCourse(
  { course, lessons }: CourseProgress,
  { isProfessional, state }: Learner,
): string {
  const length = isProfessional
    ? formatCourseHours(course.ceuHours, isAccreditedIn(course, state))
    : `${sumValues(lessons.map(({ readingMinutes }) => readingMinutes))} min read`;
  return `${formatCount(lessons.length, 'lesson')} · ${length}`;
}
