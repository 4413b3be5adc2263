import { MissingRecordScreen } from '@/features/people';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen, ScreenHeader, Text } from '@/components/ui';
import { ceuEntryCollection } from '@/features/ceu';
import { useRecord } from '@/store';

import { PrintedNameRow } from '../components/PrintedNameRow';
import { CertificateCard, PrintCertificateButton } from '../components/CertificateCard';
import { CourseCard } from '../components/CourseCard';
import { useCourseProgress } from '../hooks/useCourseProgress';

export function CertificateScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactElement {
  const entry = useRecord(ceuEntryCollection, route.params.entryId);
  const progress = useCourseProgress()?.find(({ course }) => course.id === entry?.courseId);

  if (!entry) {
    return (
      <MissingRecordScreen
        title="This certificate was removed"
        message="Pass the course’s quiz to earn it again."
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title="Certificate" />}
      footer={<PrintCertificateButton entry={entry} />}
    >
      <CertificateCard entry={entry} />
      <PrintedNameRow />
      {progress && <CourseCard progress={progress} />}
      <Text variant="caption" className="text-center">
        This certificate is yours to keep, even if the course changes.
      </Text>
    </Screen>
  );
}
