import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, SummaryCard, Text } from '@/components/ui';

interface ResultCardProps {
  title: string;
  value: string;
  badge?: string;
  children: ReactNode;
}

export function ResultCard({ title, value, badge, children }: ResultCardProps): ReactElement {
  return (
    <SummaryCard className="gap-2">
      <View accessible aria-live="polite">
        <Text variant="overline">{title}</Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="metric">{value}</Text>
          <View>{badge ? <Badge label={badge} tone="accent" /> : null}</View>
        </View>
      </View>
      {children}
    </SummaryCard>
  );
}
