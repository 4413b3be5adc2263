import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressRing, Selectable, Text } from '@/components/ui';

import { useMetricColors } from '../hooks/useMetricColors';
import type { Measurement, Metric } from '../schema';
import { bandLabels, getScoreBand, MAX_SCORE, metricLabels, metrics } from '../scores';

interface ScoreCardsProps {
  measurement: Measurement;
  selectedMetric: Metric;
  onSelect: (metric: Metric) => void;
}

export function ScoreCards({
  measurement,
  selectedMetric,
  onSelect,
}: ScoreCardsProps): ReactElement {
  const metricColors = useMetricColors();
  return (
    <View role="radiogroup" aria-label="Score shown on the face map" className="flex-row gap-1.5">
      {metrics.map((metric) => {
        const score = measurement[metric];
        const label = metricLabels[metric];
        const bandLabel = bandLabels[getScoreBand(score)];
        const isSelected = metric === selectedMetric;
        const border = isSelected
          ? 'border-2 border-primary py-[11px]'
          : 'border border-border py-3';
        return (
          <Selectable
            key={metric}
            role="radio"
            aria-label={`${label}, ${score} of ${MAX_SCORE}, ${bandLabel}`}
            isSelected={isSelected}
            onPress={() => onSelect(metric)}
            className={`flex-1 items-center rounded-card bg-surface ${border}`}
          >
            <View aria-hidden className="mb-2">
              <ProgressRing
                label={label}
                size={66}
                progress={score / MAX_SCORE}
                color={metricColors[metric]}
              >
                <Text variant="subheading" maxFontSizeMultiplier={1.2}>
                  {score}
                </Text>
              </ProgressRing>
            </View>
            <Text
              variant="badge"
              className="tracking-[-0.2px]"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {label}
            </Text>
            <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {bandLabel}
            </Text>
          </Selectable>
        );
      })}
    </View>
  );
}
