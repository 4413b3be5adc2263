import { describeCourse } from '../describeCourse';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, Card, ProgressBar, Text } from '@/components/ui';
import { Cover } from '@/features/content';

import type { CourseProgress } from '../courseProgress';
import { useLearner } from '../hooks/useLearner';

interface CourseCardProps {
  progress: CourseProgress;
}

function CourseStatus({ progress }: CourseCardProps): ReactElement {
  if (progress.isPassed) return <Badge icon="checkmark" label={`Passed, ${progress.bestScore}%`} />;
  if (!progress.lastActivityAt) return <Badge tone="neutral" label="Not started" />;
  return <ProgressBar label="Course progress" progress={progress.completedFraction} />;
}

export function CourseCard({ progress }: CourseCardProps): ReactElement {
  const navigation = useNavigation();
  const learner = useLearner();
  const { course } = progress;
  return (
    <Card
      padding="compact"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Course', { courseId: course.id }, { pop: true })}
    >
      <Cover svg={course.coverSvg} size="medium" />
      <View className="flex-1">
        <Text variant="rowTitle">{course.title}</Text>
        <Text variant="secondary" className="mb-2">
          {describeCourse(progress, learner)}
        </Text>
        <CourseStatus progress={progress} />
      </View>
    </Card>
  );
}
