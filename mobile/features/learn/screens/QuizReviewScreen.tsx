import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { MissingContentScreen } from '@/features/content';
import { useRecord } from '@/store';

import { AnswerReview } from '../components/AnswerReview';
import { isAnsweredCorrectly } from '../quiz';
import { quizResultCollection } from '../schema';

export function QuizReviewScreen({ route }: StaticScreenProps<{ resultId: string }>): ReactElement {
  const questions = useRecord(quizResultCollection, route.params.resultId)?.questions;
  const [filter, setFilter] = useState<'missed' | 'all'>('missed');
  if (!questions) return <MissingContentScreen isUnpublished />;

  const missedQuestions = questions.filter((question) => !isAnsweredCorrectly(question));
  const hasMissedQuestions = missedQuestions.length > 0;
  const visibleQuestions = hasMissedQuestions && filter === 'missed' ? missedQuestions : questions;
  return (
    <Screen header={<ScreenHeader title="Your answers" />}>
      {hasMissedQuestions && (
        <SegmentedControl
          label="Answers to show"
          options={[
            { value: 'missed', label: `Missed ${missedQuestions.length}` },
            { value: 'all', label: `All ${questions.length}` },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      {visibleQuestions.map((question) => (
        <AnswerReview
          key={question.id}
          question={question}
          questionNumber={questions.indexOf(question) + 1}
        />
      ))}
    </Screen>
  );
}
