import { type QuizQuestion, useContent } from '@/features/content';
import { useRecords } from '@/store';

import { missedQuestionCollection } from '../schema';

/** The missed questions that are still published. Undefined while content loads. */
export function useMissedQuestions(): QuizQuestion[] | undefined {
  const missedIds = new Set(useRecords(missedQuestionCollection).map(({ id }) => id));
  return useContent()?.quizQuestions.filter(({ id }) => missedIds.has(id));
}
