import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, ListGroup, ListRow, Screen, ScreenHeader, SectionHeader } from '@/components/ui';
import { ceuEntryCollection } from '@/features/ceu';
import { MissingContentScreen } from '@/features/content';
import { useSharePdf } from '@/hooks/useSharePdf';
import { formatCalendarDate, getToday } from '@/lib/dates';
import { useRecords } from '@/store';

import { PrintedNameRow } from '../components/PrintedNameRow';
import { CourseCard } from '../components/CourseCard';
import { CurriculumSummary } from '../components/CourseProgressCard';
import type { CourseProgress } from '../courseProgress';
import { buildProgressCardDocument } from '../documents/progressCardDocument';
import { useCurriculum } from '../hooks/useCourseProgress';
import { useLearner } from '../hooks/useLearner';

function CertificateList(): ReactElement | null {
  const navigation = useNavigation();
  const entries = useRecords(ceuEntryCollection)
    .filter(({ source }) => source === 'app')
    .sort((left, right) => right.date.localeCompare(left.date));
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Certificates" />
      <ListGroup>
        {entries.map(({ id, title, date }) => (
          <ListRow
            key={id}
            icon="ribbon-outline"
            title={title}
            subtitle={`Earned ${formatCalendarDate(date)}`}
            onPress={() => navigation.navigate('Certificate', { entryId: id })}
          />
        ))}
      </ListGroup>
    </>
  );
}

function ShareProgressButton({ courses }: { courses: CourseProgress[] }): ReactElement {
  const { name } = useLearner();
  const sharePdf = useSharePdf(() =>
    buildProgressCardDocument({
      learnerName: name,
      date: getToday(),
      courses: courses.map(({ course, lessons, bestScore }) => ({
        title: course.title,
        lessons: lessons.map(({ title, status }) => ({
          title,
          isCompleted: status === 'completed',
        })),
        quizScore: bestScore,
      })),
    }),
  );
  return (
    <Button
      label="Share progress card"
      icon="share-outline"
      isLoading={sharePdf.isPending}
      onPress={sharePdf.run}
    />
  );
}

export function StudyProgressScreen(): ReactElement {
  const navigation = useNavigation();
  const { careerStage } = useLearner();
  const curriculum = useCurriculum();
  if (!curriculum) return <MissingContentScreen title="Your progress" />;

  return (
    <Screen
      header={<ScreenHeader title="Your progress" />}
      footer={<ShareProgressButton courses={curriculum} />}
    >
      <CurriculumSummary courses={curriculum} />
      <PrintedNameRow />
      {careerStage === 'instructor' && (
        <ListGroup>
          <ListRow
            icon="school-outline"
            tone="info"
            title="Fill in a student’s card"
            subtitle="Lessons, quiz score and a note"
            onPress={() => navigation.navigate('StudentProgressCard')}
          />
        </ListGroup>
      )}
      <CertificateList />
      <SectionHeader title="Courses" />
      <View className="gap-3">
        {curriculum.map((progress) => (
          <CourseCard key={progress.course.id} progress={progress} />
        ))}
      </View>
    </Screen>
  );
}
