import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, Card, SummaryCard, Text } from '@/components/ui';
import { ContentFallback } from '@/features/content';

import { useCeuSummary } from '../hooks/useCeuInputs';
import { formatLicenseType, formatRenewalDate, getHeadline } from '../rules/wording';
import { HoursRing } from './HoursRing';

const NARROW_SCREEN_WIDTH = 360;
const LONG_HEADLINE_LENGTH = 26;

export function CeuSummaryCard(): ReactElement {
  const navigation = useNavigation();
  const summary = useCeuSummary();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  if (!summary) {
    return (
      <Card>
        <ContentFallback isCompact />
      </Card>
    );
  }

  const headline = getHeadline(summary);
  return (
    <SummaryCard className="flex-row items-center gap-4">
      <HoursRing summary={summary} size={isNarrow ? 88 : 124} />
      <View className="flex-1 items-start gap-1">
        <Text variant="overline">{formatLicenseType(summary.profile)}</Text>
        <Text
          variant={isNarrow || headline.length > LONG_HEADLINE_LENGTH ? 'rowTitle' : 'subheading'}
        >
          {headline}
        </Text>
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
