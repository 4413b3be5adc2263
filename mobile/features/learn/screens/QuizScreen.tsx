import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button, ProgressBar, Screen, ScreenHeader, Text } from '@/components/ui';
import {
  type Course,
  MissingContentScreen,
  type QuizQuestion,
  useContent,
} from '@/features/content';
import { useCommit } from '@/hooks/useCommit';
import { putRecord, useRecord } from '@/store';

import { QuestionView } from '../components/QuestionView';
import { useSubmitQuiz } from '../hooks/useSubmitQuiz';
import { drawQuestions, QUIZ_QUESTION_COUNT, selectAnswer } from '../quiz';
import { type QuizAttempt, quizAttemptCollection } from '../schema';

function Quiz({ course, pool }: { course: Course; pool: QuizQuestion[] }): ReactElement {
  const commit = useCommit();
  const { submitQuiz, isSubmitting } = useSubmitQuiz(course);
  const storedAttempt = useRecord(quizAttemptCollection, course.id);
  // Local state answers each tap at once; storage follows it.
  const [attempt, setAttempt] = useState(
    () =>
      storedAttempt ?? {
        id: course.id,
        questions: drawQuestions(pool, QUIZ_QUESTION_COUNT),
        currentIndex: 0,
      },
  );

  const { questions, currentIndex } = attempt;
  const question = questions[currentIndex];
  if (!question) return <MissingContentScreen isUnpublished />;
  const isLastQuestion = currentIndex === questions.length - 1;

  function updateAttempt(fields: Partial<QuizAttempt>): void {
    const updatedAttempt = { ...attempt, ...fields };
    setAttempt(updatedAttempt);
    void commit(putRecord(quizAttemptCollection, updatedAttempt));
  }

  return (
    <Screen
      key={currentIndex}
      header={<ScreenHeader title={`Question ${currentIndex + 1} of ${questions.length}`} />}
      footer={
        <View className="flex-row gap-3">
          {currentIndex > 0 && (
            <Button
              label="Previous"
              variant="outline"
              onPress={() => updateAttempt({ currentIndex: currentIndex - 1 })}
            />
          )}
          <Button
            label={isLastQuestion ? 'Submit quiz' : 'Next'}
            className="flex-1"
            isDisabled={question.selectedIndex === null}
            isLoading={isSubmitting}
            onPress={() =>
              isLastQuestion
                ? void submitQuiz(questions)
                : updateAttempt({ currentIndex: currentIndex + 1 })
            }
          />
        </View>
      }
    >
      <ProgressBar
        label="Quiz progress"
        progress={(currentIndex + 1) / questions.length}
        isAnimated={false}
      />
      <Text variant="overline" className="-mb-2.5">
        {course.title}
      </Text>
      <QuestionView
        question={question}
        onSelect={(optionIndex) =>
          updateAttempt({ questions: selectAnswer(questions, currentIndex, optionIndex) })
        }
      />
      <Text variant="caption" className="text-center">
        Your answers are saved as you go.
      </Text>
    </Screen>
  );
}

export function QuizScreen({ route }: StaticScreenProps<{ courseId: string }>): ReactElement {
  const content = useContent();
  const course = content?.courses.find(({ id }) => id === route.params.courseId);
  if (!content || !course) return <MissingContentScreen isUnpublished={content !== undefined} />;
  return (
    <Quiz
      course={course}
      pool={content.quizQuestions.filter(({ courseId }) => courseId === course.id)}
    />
  );
}
