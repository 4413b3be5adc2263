import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconContainer, type IconName, ProgressBar, SummaryCard, Text } from '@/components/ui';

import type { TransferProgress } from '../transferTask';

interface TransferCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

export function TransferCard({ icon, title, message, children }: TransferCardProps): ReactElement {
  return (
    <SummaryCard className="gap-3">
      <IconContainer icon={icon} />
      <View aria-live="polite" className="gap-1">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      {children}
    </SummaryCard>
  );
}

interface ProgressCardProps {
  title: string;
  progress: TransferProgress | null;
}

export function ProgressCard({ title, progress }: ProgressCardProps): ReactElement {
  return (
    <TransferCard
      icon="hourglass-outline"
      title={title}
      message="Keep this screen open until it finishes."
    >
      <ProgressBar
        label={title}
        progress={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <Text variant="secondary">
        {progress
          ? `Photo ${progress.completedCount + 1} of ${progress.totalCount}`
          : 'Preparing records'}
      </Text>
    </TransferCard>
  );
}
