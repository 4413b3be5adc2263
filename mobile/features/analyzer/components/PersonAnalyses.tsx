import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Card,
  Divider,
  ListGroup,
  ListRow,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { ResultList } from '@/features/photoTools';
import { buildOptions } from '@/lib/options';

import { useAnalyses } from '../hooks/useAnalyses';
import type { Measurement, Metric } from '../schema';
import { metricLabels, metrics } from '../scores';
import { calculateOverallTrend, type DatedMeasurement } from '../trend';
import { ScoreChart } from './ScoreChart';
import { TrendRow } from './TrendRow';

const shortMetricLabels = { ...metricLabels, aging: 'Aging' };

/** `results` are oldest first. Draws nothing for fewer than two. */
function ProgressCard({ results }: { results: readonly DatedMeasurement[] }): ReactElement | null {
  const [metric, setMetric] = useState<Metric>('congestion');
  const trend = calculateOverallTrend(results, metric);
  if (!trend) return null;
  return (
    <Card padding="none" className="gap-3 px-4 pt-4">
      <View className="-mx-2">
        <SegmentedControl
          label="Charted score"
          options={buildOptions(shortMetricLabels)}
          value={metric}
          onChange={setMetric}
        />
      </View>
      <ScoreChart results={results} baseline={trend.baseline} metric={metric} />
      <View>
        <Divider />
        <TrendRow trend={trend} />
      </View>
    </Card>
  );
}

function ScoreSummary({ measurement }: { measurement: Measurement }): ReactElement {
  return (
    <View className="gap-1 pt-0.5">
      <View className="flex-row flex-wrap gap-x-3">
        {metrics.map((metric) => (
          <View key={metric}>
            <Text variant="caption">{shortMetricLabels[metric]}</Text>
            <Text variant="strong">{measurement[metric]}</Text>
          </View>
        ))}
      </View>
      {measurement.qualityWarnings.length > 0 && <Badge label="Quality warning" tone="warning" />}
    </View>
  );
}

/** A person's scores over time and saved results. */
export function PersonAnalyses({ personId }: { personId: string }): ReactElement {
  const navigation = useNavigation();
  const analyses = useAnalyses(personId);
  const openAnalyzer = (): void => navigation.navigate('SkinAnalyzer', { personId });

  if (analyses.length === 0) {
    return (
      <View className="gap-4">
        <SectionHeader title="Skin analyses" />
        <ListGroup>
          <ListRow
            icon="scan-outline"
            title="Analyze a photo"
            subtitle="Chart three scores over time"
            onPress={openAnalyzer}
          />
        </ListGroup>
      </View>
    );
  }
  return (
    <View className="gap-4">
      <SectionHeader
        title="Skin analyses"
        action={{ label: 'Analyze a photo', onPress: openAnalyzer }}
      />
      <ProgressCard results={[...analyses].reverse()} />
      <ResultList
        results={analyses}
        getRowProps={(analysis) => ({
          children: <ScoreSummary measurement={analysis} />,
          onPress: () => navigation.navigate('Analysis', { analysisId: analysis.id }),
        })}
      />
    </View>
  );
}
