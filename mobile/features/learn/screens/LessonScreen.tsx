import { AccreditationNotice } from '../components/AccreditationNotice';
import {
  CommonActions,
  StackActions,
  type StaticScreenProps,
  useNavigation,
  useNavigationState,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  DoubleTapGuard,
  EmptyState,
  IconButton,
  ProgressBar,
  Screen,
  ScreenHeader,
  useSheetAction,
} from '@/components/ui';
import { type Lesson, Markdown, MissingContentScreen, useContent } from '@/features/content';
import { BookmarkButton, ReadingHeader } from '@/features/library';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommit } from '@/hooks/useCommit';
import { getTimestamp } from '@/lib/dates';
import { useServices } from '@/services';
import { putRecord } from '@/store';

import { LessonRow } from '../components/LessonRow';
import { LessonVideo } from '../components/LessonVideo';
import type { CourseProgress } from '../courseProgress';
import { useCourseProgress } from '../hooks/useCourseProgress';
import { useReadingPosition } from '../hooks/useReadingPosition';
import { lessonCompletionCollection } from '../schema';

interface LessonReaderProps {
  lesson: Lesson;
  progress: CourseProgress;
}

function LessonReader({ lesson, progress }: LessonReaderProps): ReactElement {
  const navigation = useNavigation();
  const commit = useCommit();
  const { haptics } = useServices();
  const scrollViewProps = useReadingPosition(lesson);
  const [isListVisible, setIsListVisible] = useState(false);
  const { closeThenRun, runPendingAction } = useSheetAction(() => setIsListVisible(false));

  const { course, lessons, nextLesson, completedLessonCount } = progress;
  const isCompleted = lesson.id !== nextLesson?.id;
  // Search and bookmarks skip the course page, which says what kind of hours a pass earns.
  const hasSeenCoursePage = useNavigationState(({ routes }) =>
    routes.some(({ name }) => name === 'Course'),
  );

  function showLesson(lessonId: string): void {
    navigation.dispatch(CommonActions.setParams({ lessonId }));
  }

  const completeLesson = useAsyncAction(async () => {
    if (!isCompleted) {
      const completion = { id: lesson.id, courseId: course.id, completedAt: getTimestamp() };
      if (!(await commit(putRecord(lessonCompletionCollection, completion)))) return;
      haptics.signalSuccess();
    }
    const followingLesson = lessons.find(({ order }) => order > lesson.order);
    if (followingLesson) showLesson(followingLesson.id);
    else navigation.dispatch(StackActions.popTo('Course', { courseId: course.id }));
  });

  return (
    <Screen
      scrollViewProps={scrollViewProps}
      header={
        <ScreenHeader
          title={`Lesson ${lesson.order} of ${lessons.length}`}
          trailing={
            <IconButton
              icon="list-outline"
              label="Show lessons"
              onPress={() => setIsListVisible(true)}
            />
          }
        />
      }
      footer={
        <DoubleTapGuard>
          <Button
            label={isCompleted ? 'Continue' : 'Complete and continue'}
            onPress={completeLesson.run}
          />
        </DoubleTapGuard>
      }
    >
      <ProgressBar label="Position in the course" progress={lesson.order / lessons.length} />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <ReadingHeader
            overline={`${course.title} · ${lesson.readingMinutes} min`}
            title={lesson.title}
          />
        </View>
        <BookmarkButton kind="lesson" id={lesson.id} />
      </View>
      {completedLessonCount === 0 && !hasSeenCoursePage && <AccreditationNotice course={course} />}
      {lesson.videoUrl ? <LessonVideo url={lesson.videoUrl} /> : null}
      <Markdown source={lesson.body} />
      <BottomSheet
        title={course.title}
        isVisible={isListVisible}
        onClose={() => setIsListVisible(false)}
        onClosed={runPendingAction}
      >
        <View>
          {lessons.map((listedLesson) => (
            <LessonRow
              key={listedLesson.id}
              lesson={listedLesson}
              onPress={() => closeThenRun(() => showLesson(listedLesson.id))}
            />
          ))}
        </View>
      </BottomSheet>
    </Screen>
  );
}

/** Search results can lead to a lesson that is not open yet. */
function LockedLesson({ lesson, progress: { course } }: LessonReaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        illustration="bookmarks"
        title="Lessons open in order"
        message={`“${lesson.title}” is lesson ${lesson.order} of ${course.title}. Finish the ones before it first.`}
        action={{
          label: 'Open the course',
          onPress: () =>
            navigation.dispatch(StackActions.replace('Course', { courseId: course.id })),
        }}
      />
    </Screen>
  );
}

export function LessonScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  const content = useContent();
  const lesson = content?.lessons.find(({ id }) => id === route.params.lessonId);
  const progress = useCourseProgress()?.find(({ course }) => course.id === lesson?.courseId);
  if (!lesson || !progress) return <MissingContentScreen isUnpublished={content !== undefined} />;

  const isLocked = progress.lessons.some(
    ({ id, status }) => id === lesson.id && status === 'locked',
  );
  if (isLocked) return <LockedLesson lesson={lesson} progress={progress} />;
  return <LessonReader key={lesson.id} lesson={lesson} progress={progress} />;
}
