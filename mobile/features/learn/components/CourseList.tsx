import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { EmptyState, SectionHeader, SingleChoiceChips } from '@/components/ui';
import { type CareerStage, careerStageLabels } from '@/features/profile';
import { buildOptions } from '@/lib/options';

import { useCourseProgress, useCurriculum } from '../hooks/useCourseProgress';
import { CourseCard } from './CourseCard';

/** Starts filtered to `careerStage`. Without one, it lists the curriculum and offers no filter. */
export function CourseList({ careerStage }: { careerStage: CareerStage | null }): ReactElement {
  const [stage, setStage] = useState<CareerStage | 'all'>(careerStage ?? 'all');
  const allCourses = useCourseProgress() ?? [];
  const curriculum = useCurriculum() ?? [];
  const courses = (careerStage ? allCourses : curriculum).filter(
    ({ course }) => stage === 'all' || course.stage.includes(stage),
  );
  // The user's own stage comes first, so that its chip is never scrolled out of view.
  const stageOptions = buildOptions(careerStageLabels).sort(
    (left, right) => Number(right.value === careerStage) - Number(left.value === careerStage),
  );

  return (
    <>
      <SectionHeader title="Courses" />
      <View className="gap-3">
        {careerStage && (
          <SingleChoiceChips
            label="Career stage"
            isScrollable
            options={[{ value: 'all', label: 'All' }, ...stageOptions]}
            value={stage}
            onChange={setStage}
          />
        )}
        {courses.map((progress) => (
          <CourseCard key={progress.course.id} progress={progress} />
        ))}
        {courses.length === 0 && (
          <EmptyState
            isCompact
            illustration="bookmarks"
            title="No courses here yet"
            message="New courses appear as soon as they’re published."
          />
        )}
      </View>
    </>
  );
}
