import { deleteRecord, putRecord, type RecordChange } from '@/store';

import { isAnsweredCorrectly } from './quiz';
import { type AskedQuestion, missedQuestionCollection } from './schema';

/** A wrong answer adds the question to practice, and a right one removes it. */
export function buildMissedQuestionChange(question: AskedQuestion): RecordChange {
  return isAnsweredCorrectly(question)
    ? deleteRecord(missedQuestionCollection, question.id)
    : putRecord(missedQuestionCollection, { id: question.id });
}
