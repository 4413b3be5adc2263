import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SectionHeader } from '@/components/ui';
import { CeuSummaryCard } from '@/features/ceu';
import { RecentClients } from '@/features/journal';
import { CourseProgressCard, NextLessonCard } from '@/features/learn';
import { useProfile } from '@/features/profile';

import { Shortcuts } from './Shortcuts';

export function ProfessionalHome(): ReactElement {
  const navigation = useNavigation();
  const isStudent = useProfile().careerStage === 'student';

  return (
    <>
      {isStudent ? <CourseProgressCard /> : <CeuSummaryCard />}
      <SectionHeader title="Next lesson" />
      <NextLessonCard />
      <RecentClients />
      <Shortcuts
        shortcuts={[
          {
            label: 'Scan a label',
            icon: 'scan-outline',
            tone: 'primary',
            onPress: () => navigation.navigate('LabelScanner'),
          },
          isStudent
            ? {
                label: 'Practice',
                icon: 'repeat-outline',
                tone: 'warning',
                onPress: () => navigation.navigate('Practice'),
              }
            : {
                label: 'Log hours',
                icon: 'ribbon-outline',
                tone: 'warning',
                onPress: () => navigation.navigate('CeuEntry'),
              },
        ]}
      />
    </>
  );
}
