import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  DoubleTapGuard,
  EmptyState,
  ProgressBar,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { MissingContentScreen, type QuizQuestion } from '@/features/content';
import { useCommit } from '@/hooks/useCommit';

import { AnswerReview } from '../components/AnswerReview';
import { QuestionView } from '../components/QuestionView';
import { ScoreSummary } from '../components/ScoreSummary';
import { useMissedQuestions } from '../hooks/useMissedQuestions';
import { buildMissedQuestionChange } from '../missedQuestions';
import { drawQuestions, selectAnswer } from '../quiz';
import type { AskedQuestion } from '../schema';

const ROUND_QUESTION_COUNT = 10;

interface RoundProps {
  pool: QuizQuestion[];
  onRestart: () => void;
}

function RoundSummary({
  pool,
  onRestart,
  questions,
}: RoundProps & { questions: AskedQuestion[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      header={<ScreenHeader title="Practice" />}
      footer={
        pool.length > 0 ? (
          <Button label="Keep practicing" onPress={onRestart} />
        ) : (
          <Button label="Done" onPress={navigation.goBack} />
        )
      }
    >
      {questions.length === 0 ? (
        <EmptyState
          illustration="hours"
          title="Nothing to practice"
          message="Quiz questions that you miss wait here until you get them right."
        />
      ) : (
        <View className="grow justify-center">
          <ScoreSummary
            questions={questions}
            title="Round complete"
            detail={pool.length > 0 ? `${pool.length} left to practice` : 'all caught up'}
          />
        </View>
      )}
    </Screen>
  );
}

function PracticeRound({ pool, onRestart }: RoundProps): ReactElement {
  const commit = useCommit();
  const [questions, setQuestions] = useState(() => drawQuestions(pool, ROUND_QUESTION_COUNT));
  const [currentIndex, setCurrentIndex] = useState(0);
  const [checkedCount, setCheckedCount] = useState(0);

  const question = questions[currentIndex];
  if (!question) return <RoundSummary pool={pool} onRestart={onRestart} questions={questions} />;
  const isChecked = checkedCount > currentIndex;

  function checkAnswer(answeredQuestion: AskedQuestion): void {
    setCheckedCount(currentIndex + 1);
    void commit(buildMissedQuestionChange(answeredQuestion));
  }

  return (
    <Screen
      key={`${currentIndex}-${checkedCount}`}
      header={<ScreenHeader title={`Practice ${currentIndex + 1} of ${questions.length}`} />}
      footer={
        isChecked ? (
          <DoubleTapGuard>
            <Button label="Continue" onPress={() => setCurrentIndex(checkedCount)} />
          </DoubleTapGuard>
        ) : (
          <Button
            label="Check answer"
            isDisabled={question.selectedIndex === null}
            onPress={() => checkAnswer(question)}
          />
        )
      }
    >
      <ProgressBar
        label="Practice progress"
        progress={checkedCount / questions.length}
        isAnimated={false}
      />
      {isChecked ? (
        <AnswerReview question={question} questionNumber={currentIndex + 1} />
      ) : (
        <QuestionView
          question={question}
          onSelect={(optionIndex) =>
            setQuestions(selectAnswer(questions, currentIndex, optionIndex))
          }
        />
      )}
    </Screen>
  );
}

export function PracticeScreen(): ReactElement {
  const pool = useMissedQuestions();
  const [roundIndex, setRoundIndex] = useState(0);
  if (!pool) return <MissingContentScreen title="Practice" />;
  return (
    <PracticeRound key={roundIndex} pool={pool} onRestart={() => setRoundIndex(roundIndex + 1)} />
  );
}
