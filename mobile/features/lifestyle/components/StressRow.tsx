import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SegmentedControl, Text } from '@/components/ui';

const STRESS_NAMES = ['Calm', 'Mild', 'Moderate', 'High', 'Very high'];
const stressOptions = STRESS_NAMES.map((_, index) => ({ value: index + 1, label: `${index + 1}` }));

interface StressRowProps {
  /** From 1 to 5. An average can lie between two levels. */
  value: number;
  onChange: (stress: number) => void;
}

export function StressRow({ value, onChange }: StressRowProps): ReactElement {
  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-center justify-between">
        <Text variant="rowTitle">Stress</Text>
        <Text variant="secondary">{STRESS_NAMES[value - 1] ?? `${value} on average`}</Text>
      </View>
      <SegmentedControl
        label="Stress"
        options={stressOptions}
        value={Math.round(value)}
        onChange={onChange}
      />
    </View>
  );
}
