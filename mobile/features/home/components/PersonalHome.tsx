import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LatestInsight } from '@/features/lifestyle';
import { StreakCard, TodayRoutine } from '@/features/routines';

import { Shortcuts } from './Shortcuts';

export function PersonalHome(): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <StreakCard />
      <TodayRoutine />
      <LatestInsight />
      <Shortcuts
        shortcuts={[
          {
            label: 'Scan a label',
            icon: 'scan-outline',
            tone: 'primary',
            onPress: () => navigation.navigate('LabelScanner'),
          },
          {
            label: 'See photos',
            icon: 'images-outline',
            tone: 'tertiary',
            onPress: () => navigation.navigate('Main', { screen: 'Journal' }),
          },
        ]}
      />
    </>
  );
}
