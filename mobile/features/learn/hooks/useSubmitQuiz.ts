import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { buildCourseEntryChange, ceuEntryCollection, getCourseEntryId } from '@/features/ceu';
import type { Course } from '@/features/content';
import { useCommit } from '@/hooks/useCommit';
import { useSaveAndLeave } from '@/hooks/useSaveAndLeave';
import { getTimestamp, getToday } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { useServices } from '@/services';
import { deleteRecord, putRecord, useRecord } from '@/store';

import { buildMissedQuestionChange } from '../missedQuestions';
import { gradeQuiz } from '../quiz';
import { type AskedQuestion, quizAttemptCollection, quizResultCollection } from '../schema';
import { useLearner } from './useLearner';

interface SubmitQuiz {
  submitQuiz(questions: AskedQuestion[]): Promise<void>;
  isSubmitting: boolean;
}

/** Stores the result and any hours in one commit, then replaces the quiz with its result. */
export function useSubmitQuiz(course: Course): SubmitQuiz {
  const navigation = useNavigation();
  const commit = useCommit();
  const { haptics } = useServices();
  const { state } = useLearner();
  const existingEntry = useRecord(ceuEntryCollection, getCourseEntryId(course.id));
  const [resultId] = useState(createId);

  async function saveResult(questions: AskedQuestion[]): Promise<boolean> {
    const { score, passed } = gradeQuiz(questions);
    const entryChange = passed
      ? buildCourseEntryChange({ course, state, existingEntry, date: getToday() })
      : null;
    const isSaved = await commit(
      putRecord(quizResultCollection, {
        id: resultId,
        courseId: course.id,
        score,
        passed,
        takenAt: getTimestamp(),
        hasEarnedHours: entryChange !== null,
        questions,
      }),
      deleteRecord(quizAttemptCollection, course.id),
      ...questions.map(buildMissedQuestionChange),
      ...(entryChange ? [entryChange] : []),
    );
    if (isSaved && passed) haptics.signalSuccess();
    return isSaved;
  }

  const { save, isSaving } = useSaveAndLeave(saveResult, () =>
    navigation.dispatch(StackActions.replace('QuizResult', { resultId })),
  );
  return { submitQuiz: save, isSubmitting: isSaving };
}
