import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  type IconName,
  OptionCard,
  Screen,
  ScreenHeader,
  type Tone,
} from '@/components/ui';
import { type CareerStage, careerStageLabels } from '@/features/profile';
import { buildOptions } from '@/lib/options';

import { StepIntroduction } from '../components/StepIntroduction';
import type { OnboardingScreenProps } from '../routes';

const STAGE_DETAILS: Record<CareerStage, { subtitle: string; icon: IconName; tone: Tone }> = {
  student: { subtitle: 'In esthetics school', icon: 'school-outline', tone: 'info' },
  licensed: { subtitle: 'Practicing with a license', icon: 'ribbon-outline', tone: 'primary' },
  master: { subtitle: 'Advanced practice', icon: 'diamond-outline', tone: 'warning' },
  instructor: { subtitle: 'Teaching a class or school', icon: 'easel-outline', tone: 'tertiary' },
  consultant: { subtitle: 'Advising people or brands', icon: 'chatbubbles-outline', tone: 'info' },
};

export function CareerStageScreen({
  navigation,
}: OnboardingScreenProps<'CareerStage'>): ReactElement {
  const [careerStage, setCareerStage] = useState<CareerStage>('licensed');

  return (
    <Screen
      header={<ScreenHeader title="Step 1 of 2" />}
      footer={
        <Button
          label="Continue"
          onPress={() => navigation.navigate('HomeState', { careerStage })}
        />
      }
    >
      <StepIntroduction
        progress={0.5}
        title="Where are you in your career?"
        message="We fit your courses to it. You can change it in Profile."
      />
      <View role="radiogroup" aria-label="Career stage" className="gap-3">
        {buildOptions(careerStageLabels).map(({ value, label }) => (
          <OptionCard
            key={value}
            title={label}
            {...STAGE_DETAILS[value]}
            isSelected={value === careerStage}
            onPress={() => setCareerStage(value)}
          />
        ))}
      </View>
    </Screen>
  );
}
