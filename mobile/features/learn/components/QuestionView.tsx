import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionCard, Text } from '@/components/ui';

import type { AskedQuestion } from '../schema';

interface QuestionViewProps {
  question: AskedQuestion;
  onSelect: (optionIndex: number) => void;
}

export function QuestionView({ question, onSelect }: QuestionViewProps): ReactElement {
  return (
    <>
      <Text variant="section" role="heading">
        {question.prompt}
      </Text>
      <View role="radiogroup" aria-label="Answers" className="gap-2.5">
        {question.options.map((option, index) => (
          <OptionCard
            key={index}
            title={option}
            titleVariant="body"
            isSelected={index === question.selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </>
  );
}
