import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressRing, Text } from '@/components/ui';
import { palette } from '@/constants/theme';

import { gradeQuiz, isAnsweredCorrectly } from '../quiz';
import type { AskedQuestion } from '../schema';

interface ScoreSummaryProps {
  questions: readonly AskedQuestion[];
  title: string;
  detail?: string;
}

export function ScoreSummary({ questions, title, detail }: ScoreSummaryProps): ReactElement {
  const { score, passed } = gradeQuiz(questions);
  const correctCount = questions.filter(isAnsweredCorrectly).length;
  return (
    <View className="items-center">
      <ProgressRing
        label="Score"
        progress={score / 100}
        size={108}
        color={passed ? undefined : palette.ochre}
      >
        <Text variant="title" maxFontSizeMultiplier={1.1}>
          {score}%
        </Text>
      </ProgressRing>
      <Text variant="title" role="heading" className="mt-2 text-center">
        {title}
      </Text>
      <Text variant="secondary" className="text-center">
        {correctCount} of {questions.length} correct{detail && ` · ${detail}`}
      </Text>
    </View>
  );
}
