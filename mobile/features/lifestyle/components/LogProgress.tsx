import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

import { MIN_LOG_COUNT } from '../rules/insightWindow';

export const TOO_FEW_LOGS_MESSAGE = `Log ${MIN_LOG_COUNT} days to see insights.`;

export function LogProgress({ logCount }: { logCount: number }): ReactElement {
  return (
    <View className="gap-1.5 self-stretch">
      <Text variant="secondary">
        {logCount} of {MIN_LOG_COUNT} days logged
      </Text>
      <ProgressBar label="Days logged" progress={logCount / MIN_LOG_COUNT} />
    </View>
  );
}
