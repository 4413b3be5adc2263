import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { Headline } from './Headline';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, SummaryCard, Text } from '@/components/ui';
import { ContentFallback } from '@/features/content';

import { useCeuSummary } from '../hooks/useCeuInputs';
import { formatLicenseType, formatRenewalDate } from '../rules/wording';
import { HoursRing } from './HoursRing';

export function CeuSummaryCard(): ReactElement {
  const navigation = useNavigation();
  const summary = useCeuSummary();
  const isNarrow = useIsNarrowScreen();
  if (!summary) {
    return (
      <Card>
        <ContentFallback isCompact />
      </Card>
    );
  }

  return (
    <SummaryCard className="flex-row items-center gap-4">
      <HoursRing summary={summary} size={isNarrow ? 88 : 124} />
      <View className="flex-1 items-start gap-1">
        <Text variant="overline">{formatLicenseType(summary.profile)}</Text>
        <Headline summary={summary} variant={isNarrow ? 'rowTitle' : 'subheading'} />
        <Text variant="secondary">{formatRenewalDate(summary)}</Text>
        <Button
          label="Open tracker"
          variant="tinted"
          size="small"
          className="mt-1"
          onPress={() => navigation.navigate('CeuTracker')}
        />
      </View>
    </SummaryCard>
  );
}
