import type { Course } from '@/features/content';
import type { LessonCompletion } from '@/features/learn/schema';

export function buildCompletions(
  course: Course,
  count = course.lessonIds.length,
): LessonCompletion[] {
  return course.lessonIds
    .slice(0, count)
    .map((id) => ({ id, courseId: course.id, completedAt: '2026-12-01T17:00:00.000Z' }));
}
