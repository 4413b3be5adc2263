import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type Action, Card, Disclaimer, ListGroup, ListRow, Text } from '@/components/ui';

import type { Measurement, Metric } from '../schema';
import { describeDetections, describeLocation } from '../scores';
import { calculateTrend, type DatedMeasurement } from '../trend';
import { FaceMap } from './FaceMap';
import { QualityNotice } from './QualityNotice';
import { ScoreCards } from './ScoreCards';
import { TrendRow } from './TrendRow';

const metricTones = { congestion: 'tertiary', photodamage: 'warning', aging: 'info' } as const;

interface AnalysisReportProps {
  photoUri: string | undefined;
  measurement: Measurement;
  /** The same person's earlier results, most recent first. */
  earlierResults: readonly DatedMeasurement[];
  /** Offered with a quality warning. */
  retakeAction?: Action;
}

export function AnalysisReport({
  photoUri,
  measurement,
  earlierResults,
  retakeAction,
}: AnalysisReportProps): ReactElement {
  const [metric, setMetric] = useState<Metric>('congestion');
  const trend = calculateTrend(earlierResults, measurement, metric);
  const { notes, qualityWarnings } = measurement;

  return (
    <View className="gap-3">
      {qualityWarnings.length > 0 && (
        <QualityNotice warnings={qualityWarnings} action={retakeAction} />
      )}
      <FaceMap uri={photoUri} measurement={measurement} metric={metric} />
      <ScoreCards measurement={measurement} selectedMetric={metric} onSelect={setMetric} />
      <ListGroup>
        <ListRow
          icon="locate-outline"
          tone={metricTones[metric]}
          title={describeLocation(measurement, metric)}
          subtitle={describeDetections(measurement, metric)}
        />
        {trend && <TrendRow trend={trend} />}
      </ListGroup>
      <View>
        <Text variant="caption" className="text-center">
          Lower is clearer. Moles are not assessed.
        </Text>
        <Disclaimer variant="nonMedical" />
      </View>
      {notes.length > 0 && (
        <Card className="gap-2">
          <Text variant="overline" role="heading">
            Notes
          </Text>
          {notes.map((note) => (
            <View key={note} className="flex-row gap-2.5">
              <View className="mt-2 h-1.5 w-1.5 rounded-full bg-primary" />
              <Text className="flex-1">{note}</Text>
            </View>
          ))}
        </Card>
      )}
    </View>
  );
}
