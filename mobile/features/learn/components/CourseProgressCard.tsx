import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button, ProgressRing, SummaryCard, Text } from '@/components/ui';
import { ContentFallback } from '@/features/content';
import { sumValues } from '@/lib/numbers';

import type { CourseProgress } from '../courseProgress';
import { useCurriculum } from '../hooks/useCourseProgress';

interface CurriculumSummaryProps {
  courses: readonly CourseProgress[];
  children?: ReactNode;
}

export function CurriculumSummary({ courses, children }: CurriculumSummaryProps): ReactElement {
  const isNarrow = useIsNarrowScreen();
  const lessonCount = sumValues(courses.map(({ lessons }) => lessons.length));
  const completedCount = sumValues(courses.map(({ completedLessonCount }) => completedLessonCount));
  const passedCount = courses.filter(({ isPassed }) => isPassed).length;
  return (
    <SummaryCard className="flex-row flex-wrap items-center justify-center gap-4">
      <ProgressRing
        label={`${completedCount} of ${lessonCount} lessons completed`}
        progress={completedCount / Math.max(lessonCount, 1)}
        size={isNarrow ? 88 : 124}
      >
        <Text variant={isNarrow ? 'subheading' : 'title'}>{completedCount}</Text>
        <Text variant="caption" maxFontSizeMultiplier={1.1} className="-mt-1">
          {isNarrow ? `of ${lessonCount}` : `of ${lessonCount} lessons`}
        </Text>
      </ProgressRing>
      <View className="grow basis-24 items-start gap-1">
        <Text variant="overline">Your courses</Text>
        <Text variant="subheading">
          {passedCount} of {courses.length} passed
        </Text>
        {children}
      </View>
    </SummaryCard>
  );
}

export function CourseProgressCard(): ReactElement {
  const navigation = useNavigation();
  const curriculum = useCurriculum();
  if (!curriculum) return <ContentFallback isCompact />;
  return (
    <CurriculumSummary courses={curriculum}>
      <Button
        label="See progress"
        variant="tinted"
        size="small"
        className="mt-1"
        onPress={() => navigation.navigate('StudyProgress')}
      />
    </CurriculumSummary>
  );
}
