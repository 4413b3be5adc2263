import { listKeys } from '@/lib/options';
import { formatCount, formatList } from '@/lib/text';

import type { Detection, Measurement, Metric } from './schema';

export const MAX_SCORE = 100;
const MODERATE_MIN_SCORE = 34;
const HIGH_MIN_SCORE = 67;
/** An area is named beside the highest-scoring one when it reaches this share of its score. */
const NOTABLE_AREA_RATIO = 0.75;
const MAX_NAMED_AREA_COUNT = 2;

export const metricLabels: Record<Metric, string> = {
  congestion: 'Congestion',
  photodamage: 'Photodamage',
  aging: 'Aging markers',
};
export const metrics = listKeys(metricLabels);

export const bandLabels = { low: 'Low', moderate: 'Moderate', high: 'High' } as const;
export type ScoreBand = keyof typeof bandLabels;

const detectionNouns: Record<Metric, Record<string, string>> = {
  congestion: { red_mark: 'small red mark', pore: 'visible pore' },
  photodamage: { dark_spot: 'dark spot' },
  aging: { line: 'line' },
};

// Sides are not named, because a front camera may mirror the photo.
const areaNames: Record<string, string> = {
  left_cheek: 'cheeks',
  right_cheek: 'cheeks',
  left_under_eye: 'under-eyes',
  right_under_eye: 'under-eyes',
};

export function getScoreBand(score: number): ScoreBand {
  if (score < MODERATE_MIN_SCORE) return 'low';
  return score < HIGH_MIN_SCORE ? 'moderate' : 'high';
}

export function listDetections({ detections }: Measurement, metric: Metric): Detection[] {
  return detections.filter(({ kind }) => kind in detectionNouns[metric]);
}

/** Formats "5 small red marks and 4 visible pores". */
export function describeDetections({ detections }: Measurement, metric: Metric): string {
  const counts = Object.entries(detectionNouns[metric]).flatMap(([kind, noun]) => {
    const count = detections.filter((detection) => detection.kind === kind).length;
    return count > 0 ? formatCount(count, noun) : [];
  });
  return counts.length > 0 ? formatList(counts) : 'No distinct marks to show';
}

/** Names where `metric` scores highest, such as "Mostly chin and cheeks". */
export function describeLocation(measurement: Measurement, metric: Metric): string {
  const regions = [...measurement.regions].sort((a, b) => b[metric] - a[metric]);
  const topScore = regions[0]?.[metric] ?? 0;
  if (measurement[metric] === 0 || topScore === 0) return 'Nothing stands out';

  const areas = new Set(
    regions
      .filter((region) => region[metric] >= NOTABLE_AREA_RATIO * topScore)
      .map(({ name }) => areaNames[name] ?? name.replaceAll('_', ' ')),
  );
  return areas.size > MAX_NAMED_AREA_COUNT
    ? 'Spread across the face'
    : `Mostly ${formatList([...areas])}`;
}
