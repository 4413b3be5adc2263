import type { ReactElement } from 'react';

import { Card, Notice, Text } from '@/components/ui';

import { isAnsweredCorrectly } from '../quiz';
import type { AskedQuestion } from '../schema';

interface AnswerReviewProps {
  question: AskedQuestion;
  questionNumber: number;
}

export function AnswerReview({ question, questionNumber }: AnswerReviewProps): ReactElement {
  const { prompt, options, selectedIndex, correctIndex, explanation } = question;
  const isCorrect = isAnsweredCorrectly(question);
  return (
    <Card className="gap-2.5">
      <Text variant="overline">Question {questionNumber}</Text>
      <Text variant="rowTitle" role="heading" className="-mt-1.5">
        {prompt}
      </Text>
      {!isCorrect && (
        <Notice
          tone="warning"
          icon="close-circle"
          title="Your answer"
          message={options[selectedIndex ?? -1] ?? 'Not answered'}
        />
      )}
      <Notice
        icon="checkmark-circle"
        title={isCorrect ? 'You got it right' : 'Right answer'}
        message={options[correctIndex] ?? ''}
      />
      <Text color="textMuted">{explanation}</Text>
    </Card>
  );
}
