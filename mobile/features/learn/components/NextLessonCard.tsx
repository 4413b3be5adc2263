import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, ListGroup, ListRow, ProgressBar, Text } from '@/components/ui';
import { Cover } from '@/features/content';

import { findCurrentCourse } from '../courseProgress';
import { useCurriculum } from '../hooks/useCourseProgress';

export function NextLessonCard(): ReactElement {
  const navigation = useNavigation();
  const curriculum = useCurriculum() ?? [];
  const progress = findCurrentCourse(curriculum);

  if (!progress) {
    return (
      <ListGroup>
        <ListRow
          icon="book-outline"
          title="Browse courses"
          subtitle={
            curriculum.length > 0
              ? 'You passed every course for your stage'
              : 'Lessons appear once they download'
          }
          onPress={() => navigation.navigate('Main', { screen: 'Learn' }, { pop: true })}
        />
      </ListGroup>
    );
  }

  const { course, lessons, nextLesson, completedFraction, lastActivityAt } = progress;
  return (
    <Card
      padding="compact"
      className="flex-row items-center gap-3"
      // A new course opens on its page, which says what kind of hours it earns.
      onPress={() =>
        nextLesson && lastActivityAt
          ? navigation.navigate('Lesson', { lessonId: nextLesson.id })
          : navigation.navigate('Course', { courseId: course.id })
      }
    >
      <Cover svg={course.coverSvg} size="medium" />
      <View className="flex-1">
        <Text variant="overline">
          {nextLesson
            ? `Lesson ${nextLesson.order} of ${lessons.length} · ${nextLesson.readingMinutes} min`
            : 'Ready for the quiz'}
        </Text>
        <Text variant="rowTitle" className="mb-2 mt-0.5">
          {nextLesson?.title ?? course.title}
        </Text>
        <ProgressBar label="Course progress" progress={completedFraction} />
      </View>
    </Card>
  );
}
