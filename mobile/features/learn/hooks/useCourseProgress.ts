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

/** Consultants' courses teach no hands-on service, so they also suit the Personal path. */
const PERSONAL_COURSE_STAGE = 'consultant';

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
  const { isProfessional, careerStage } = useLearner();
  return courses && filterCurriculum(courses, isProfessional ? careerStage : PERSONAL_COURSE_STAGE);
}
