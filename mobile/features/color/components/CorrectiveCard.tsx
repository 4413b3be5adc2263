import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';

import type { ColorMeasurement } from '../schema';
import type { Corrective } from '../skinColor';
import { ColorWheel } from './ColorWheel';

interface Advice {
  finding: string;
  title: string;
  explanation: string;
  axisAngle?: number;
}

const advice: Record<Corrective | 'unsampled', Advice> = {
  green: {
    finding: 'Redness',
    title: 'Correct with green',
    explanation: 'Green sits opposite red on the wheel, so the two cancel.',
    axisAngle: 0,
  },
  lavender: {
    finding: 'Sallowness',
    title: 'Correct with lavender',
    explanation: 'Lavender sits opposite yellow on the wheel, so the two cancel.',
    axisAngle: 120,
  },
  none: {
    finding: 'Even color',
    title: 'No corrector needed',
    explanation: 'That area is no redder or yellower than the jaw.',
  },
  unsampled: {
    finding: 'Correctors',
    title: 'No area compared',
    explanation: 'Green cancels redness, and lavender cancels sallowness.',
  },
};

export function CorrectiveCard({ measurement }: { measurement: ColorMeasurement }): ReactElement {
  const { finding, title, explanation, axisAngle } =
    advice[measurement.samples.area ? measurement.corrective : 'unsampled'];
  return (
    <Card className="flex-row items-center gap-4">
      <ColorWheel axisAngle={axisAngle} />
      <View className="flex-1 gap-0.5">
        <Text variant="overline">{finding}</Text>
        <Text variant="section">{title}</Text>
        <Text variant="secondary">{explanation}</Text>
      </View>
    </Card>
  );
}
