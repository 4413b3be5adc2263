import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LogoMark, Waves } from '@/components/illustrations';
import { InverseSurface, Text } from '@/components/ui';
import { stateNames } from '@/constants/states';
import { careerStageLabels, type Profile } from '@/features/profile';

function describeProfile({ path, careerStage, state }: Profile): string {
  return path === 'professional' && careerStage && state
    ? `${careerStageLabels[careerStage]} · ${stateNames[state]}`
    : 'Routines, habits and progress';
}

export function ProfileCard({ profile }: { profile: Profile }): ReactElement {
  const defaultTitle = profile.path === 'professional' ? 'Your practice' : 'Your skin';
  return (
    <InverseSurface className="rounded-sheet">
      <View className="flex-row gap-3 px-5 pb-2 pt-5">
        <View className="flex-1">
          <Text variant="overline">{profile.path} path</Text>
          <Text variant="heading">{profile.name || defaultTitle}</Text>
          <Text variant="secondary">{describeProfile(profile)}</Text>
        </View>
        <LogoMark />
      </View>
      <Waves height={40} />
    </InverseSurface>
  );
}
