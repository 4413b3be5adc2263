import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Selectable, Text } from '@/components/ui';

import type { AskedQuestion } from '../schema';

const OPTION_LETTERS = 'ABCDEFGH';

interface AnswerOptionProps {
  letter: string;
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

/** Marked with a letter, because `OptionCard`'s check mark would read as "correct". */
function AnswerOption({ letter, text, isSelected, onPress }: AnswerOptionProps): ReactElement {
  return (
    <Selectable
      role="radio"
      aria-label={text}
      isSelected={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card border p-3.5 ${isSelected ? 'border-primary bg-primary-tint' : 'border-border bg-surface'}`}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-primary-tint'}`}
      >
        <Text
          variant="strong"
          color={isSelected ? 'onPrimary' : 'primaryText'}
          allowFontScaling={false}
        >
          {letter}
        </Text>
      </View>
      <Text className="flex-1">{text}</Text>
    </Selectable>
  );
}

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
        {question.options.map((text, index) => (
          <AnswerOption
            key={index}
            letter={OPTION_LETTERS.charAt(index)}
            text={text}
            isSelected={index === question.selectedIndex}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </>
  );
}
