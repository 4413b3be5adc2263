import { describeCourse } from '../describeCourse';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button, ListGroup, ListRow, Screen, ScreenHeader, SectionHeader } from '@/components/ui';
import { ceuEntryCollection, getCourseEntryId } from '@/features/ceu';
import { Cover, MissingContentScreen, useContent } from '@/features/content';
import { ReadingHeader } from '@/features/library';
import { formatTimestamp } from '@/lib/dates';
import { formatCount } from '@/lib/text';
import { useRecord } from '@/store';

import { AccreditationNotice } from '../components/AccreditationNotice';
import { LessonRow } from '../components/LessonRow';
import type { CourseProgress } from '../courseProgress';
import { useCourseProgress } from '../hooks/useCourseProgress';
import { useLearner } from '../hooks/useLearner';
import { PASSING_SCORE, QUIZ_QUESTION_COUNT } from '../quiz';
import { quizAttemptCollection } from '../schema';

interface SectionProps {
  progress: CourseProgress;
}

function useQuizActionLabel({ course, results }: CourseProgress): string {
  const attempt = useRecord(quizAttemptCollection, course.id);
  if (attempt) return 'Resume quiz';
  return results.length > 0 ? 'Retake quiz' : 'Take the quiz';
}

function NextStepButton({ progress }: SectionProps): ReactElement {
  const navigation = useNavigation();
  const { course, nextLesson, lastActivityAt } = progress;
  const entry = useRecord(ceuEntryCollection, getCourseEntryId(course.id));
  const quizActionLabel = useQuizActionLabel(progress);

  if (entry) {
    return (
      <Button
        label="View certificate"
        icon="ribbon-outline"
        onPress={() => navigation.navigate('Certificate', { entryId: entry.id })}
      />
    );
  }
  if (nextLesson) {
    return (
      <Button
        label={lastActivityAt ? `Continue with lesson ${nextLesson.order}` : 'Start course'}
        onPress={() => navigation.navigate('Lesson', { lessonId: nextLesson.id })}
      />
    );
  }
  return (
    <Button
      label={quizActionLabel}
      onPress={() => navigation.navigate('Quiz', { courseId: course.id })}
    />
  );
}

function QuizSection({ progress }: SectionProps): ReactElement {
  const navigation = useNavigation();
  const { course, nextLesson, results } = progress;
  const quizActionLabel = useQuizActionLabel(progress);
  const poolSize = useContent()?.quizQuestions.filter(
    ({ courseId }) => courseId === course.id,
  ).length;
  const questionCount = Math.min(poolSize ?? Infinity, QUIZ_QUESTION_COUNT);
  const [latestResult] = results;
  const isLocked = nextLesson !== undefined && !latestResult;

  return (
    <>
      <SectionHeader title="Quiz" />
      <ListGroup>
        <ListRow
          icon={isLocked ? 'lock-closed-outline' : 'school-outline'}
          title={isLocked ? 'Opens after the last lesson' : quizActionLabel}
          subtitle={`${formatCount(questionCount, 'question')} · ${PASSING_SCORE}% to pass`}
          isDisabled={isLocked}
          onPress={() => navigation.navigate('Quiz', { courseId: course.id })}
        />
        {latestResult && (
          <ListRow
            icon="reader-outline"
            tone="info"
            title="Review your last quiz"
            subtitle={`${latestResult.score}% on ${formatTimestamp(latestResult.takenAt)}`}
            onPress={() => navigation.navigate('QuizReview', { resultId: latestResult.id })}
          />
        )}
      </ListGroup>
    </>
  );
}

export function CourseScreen({ route }: StaticScreenProps<{ courseId: string }>): ReactElement {
  const navigation = useNavigation();
  const learner = useLearner();
  const courses = useCourseProgress();
  const progress = courses?.find(({ course }) => course.id === route.params.courseId);
  if (!progress) return <MissingContentScreen isUnpublished={courses !== undefined} />;

  const { course, lessons, completedLessonCount } = progress;

  return (
    <Screen
      header={<ScreenHeader title="Course" />}
      footer={<NextStepButton progress={progress} />}
    >
      <Cover svg={course.coverSvg} size="banner" />
      <ReadingHeader
        overline={describeCourse(progress, learner)}
        title={course.title}
        summary={course.summary}
      />
      <AccreditationNotice course={course} />
      <SectionHeader title="Lessons" detail={`${completedLessonCount} of ${lessons.length} done`} />
      <ListGroup>
        {lessons.map((lesson) => (
          <LessonRow
            key={lesson.id}
            lesson={lesson}
            onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
          />
        ))}
      </ListGroup>
      <QuizSection progress={progress} />
    </Screen>
  );
}
