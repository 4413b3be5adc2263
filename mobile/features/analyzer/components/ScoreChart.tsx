import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { Text, useTheme } from '@/components/ui';
import { formatTimestamp } from '@/lib/dates';
import { clampValue } from '@/lib/numbers';

import { useMetricColors } from '../hooks/useMetricColors';
import type { Metric } from '../schema';
import { MAX_SCORE, metricLabels } from '../scores';
import { areComparable, type DatedMeasurement } from '../trend';

const HEIGHT = 140;
const VERTICAL_INSET = 9;
const HORIZONTAL_INSET_PERCENT = 3;
const GRID_SCORES = [100, 50, 0];

function getY(score: number): number {
  const fraction = 1 - clampValue(score, 0, MAX_SCORE) / MAX_SCORE;
  return VERTICAL_INSET + fraction * (HEIGHT - 2 * VERTICAL_INSET);
}

interface ScoreChartProps {
  /** At least two, oldest first. */
  results: readonly DatedMeasurement[];
  /** The result that progress is measured from. */
  baseline: DatedMeasurement;
  metric: Metric;
}

/** Scores over time. The line joins only the results that can be compared with `baseline`. */
export function ScoreChart({ results, baseline, metric }: ScoreChartProps): ReactElement {
  const { colors } = useTheme();
  const color = useMetricColors()[metric];
  const times = results.map(({ takenAt }) => Date.parse(takenAt));
  const startMs = Math.min(...times);
  const durationMs = Math.max(...times) - startMs || 1;
  const points = results.map((result) => {
    const fraction = (Date.parse(result.takenAt) - startMs) / durationMs;
    return {
      x: `${HORIZONTAL_INSET_PERCENT + fraction * (100 - 2 * HORIZONTAL_INSET_PERCENT)}%`,
      y: getY(result[metric]),
      date: formatTimestamp(result.takenAt),
      score: result[metric],
      isComparable: areComparable(result, baseline),
    };
  });
  const linePoints = points.filter(({ isComparable }) => isComparable);
  const variation = baseline.retestVariation[metric];
  const bandTop = getY(baseline[metric] + variation);
  const bandHeight = getY(baseline[metric] - variation) - bandTop;
  const spokenScores = points.map(({ score, date }) => `${score} on ${date}`).join('; ');

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={`${metricLabels[metric]} over time: ${spokenScores}`}
        className="flex-row gap-2"
      >
        <View className="items-end justify-between" style={{ height: HEIGHT }}>
          {GRID_SCORES.map((score) => (
            <Text key={score} variant="caption" maxFontSizeMultiplier={1.2}>
              {score}
            </Text>
          ))}
        </View>
        <View className="flex-1">
          <Svg width="100%" height={HEIGHT}>
            {GRID_SCORES.map((score) => (
              <Line
                key={score}
                x1={0}
                x2="100%"
                y1={getY(score)}
                y2={getY(score)}
                stroke={colors.border}
              />
            ))}
            <Rect y={bandTop} width="100%" height={bandHeight} rx={4} fill={color} opacity={0.16} />
            {linePoints.map(({ x, y }, index) => {
              const next = linePoints[index + 1];
              return (
                next && (
                  <Line
                    key={index}
                    x1={x}
                    y1={y}
                    x2={next.x}
                    y2={next.y}
                    stroke={color}
                    strokeWidth={2.5}
                  />
                )
              );
            })}
            {points.map(({ x, y, isComparable }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={4}
                stroke={color}
                strokeWidth={2}
                fill={isComparable ? color : colors.surface}
              />
            ))}
          </Svg>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="caption">{points[0]?.date}</Text>
            <Text variant="caption">{points.at(-1)?.date}</Text>
          </View>
        </View>
      </View>
      <Text variant="caption">
        Lower is clearer. The band is photo-to-photo variation (±{variation}).
        {linePoints.length < points.length && ' Open dots can’t be compared.'}
      </Text>
    </View>
  );
}
