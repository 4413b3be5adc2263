import { useMemo } from 'react';

import { useCatalog } from '@/features/content';
import { useRecords } from '@/store';

import { calculateCourseProgress, type CourseProgress, filterCurriculum } from '../courseProgress';
import {
  lessonCompletionCollection,
  quizResultCollection,
  readingPositionCollection,
} from '../schema';
import { useLearner } from './useLearner';

/** Progress in every published course. Undefined until content has been downloaded. */
export function useCourseProgress(): CourseProgress[] | undefined {
  const catalog = useCatalog();
  const completions = useRecords(lessonCompletionCollection);
  const positions = useRecords(readingPositionCollection);
  const results = useRecords(quizResultCollection);
  return useMemo(
    () =>
      catalog?.courses.map((course) =>
        calculateCourseProgress(course, catalog.lessons, { completions, positions, results }),
      ),
    [catalog, completions, positions, results],
  );
}

/** Progress in the courses of the user's stage, and in any other that they started. */
export function useCurriculum(): CourseProgress[] | undefined {
  const courses = useCourseProgress();
  const { careerStage } = useLearner();
  return courses && filterCurriculum(courses, careerStage);
}
