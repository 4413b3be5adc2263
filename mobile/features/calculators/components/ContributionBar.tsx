import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { sumValues } from '@/lib/numbers';

interface ContributionBarProps {
  parts: readonly { label: string; value: number; color: string }[];
  /** The value that fills the bar. By default the parts fill it. */
  maximum?: number;
  formatValue: (value: number) => string;
}

export function ContributionBar({
  parts,
  maximum = 0,
  formatValue,
}: ContributionBarProps): ReactElement {
  const visibleParts = parts.filter(({ value }) => value > 0);
  const total = Math.max(maximum, sumValues(parts.map(({ value }) => value)));

  return (
    <>
      <View
        aria-hidden
        className="h-3 flex-row gap-0.5 overflow-hidden rounded-full bg-primary-tint"
      >
        {visibleParts.map(({ label, value, color }) => (
          <View
            key={label}
            className="shrink"
            style={{ width: `${(value / total) * 100}%`, backgroundColor: color }}
          />
        ))}
      </View>
      {/* Every part keeps its cell, so the steppers below do not move under the thumb. */}
      <View className="flex-row flex-wrap">
        {parts.map(({ label, value, color }) => (
          <View key={label} className="w-1/2 flex-row items-center gap-1.5">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="secondary" className="shrink">
              {label} {formatValue(value)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
