import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

interface StepIntroductionProps {
  progress: number;
  title: string;
  message: string;
}

export function StepIntroduction({
  progress,
  title,
  message,
}: StepIntroductionProps): ReactElement {
  return (
    <View className="gap-1">
      <ProgressBar label="Setup progress" progress={progress} />
      <Text variant="heading" role="heading" className="mt-3">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
