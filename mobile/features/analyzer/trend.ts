import type { Measurement, Metric } from './schema';

export type DatedMeasurement = Measurement & { takenAt: string };

export type TrendVerdict =
  'improved' | 'worsened' | 'within_variation' | 'different_model' | 'quality_warning';

export interface Trend {
  verdict: TrendVerdict;
  baseline: DatedMeasurement;
  /** The current score minus the baseline's. Lower is clearer. */
  difference: number;
}

export function areComparable(first: Measurement, second: Measurement): boolean {
  return (
    first.model === second.model &&
    first.qualityWarnings.length === 0 &&
    second.qualityWarnings.length === 0
  );
}

function getVerdict(baseline: Measurement, current: Measurement, metric: Metric): TrendVerdict {
  if (baseline.model !== current.model) return 'different_model';
  if (!areComparable(baseline, current)) return 'quality_warning';
  if (Math.abs(current[metric] - baseline[metric]) <= current.retestVariation[metric]) {
    return 'within_variation';
  }
  return current[metric] < baseline[metric] ? 'improved' : 'worsened';
}

/** Compares `current` with the first comparable candidate, or else with the first candidate. */
export function calculateTrend(
  candidates: readonly DatedMeasurement[],
  current: Measurement,
  metric: Metric,
): Trend | null {
  const baseline =
    candidates.find((candidate) => areComparable(candidate, current)) ?? candidates[0];
  if (!baseline) return null;
  return {
    baseline,
    verdict: getVerdict(baseline, current, metric),
    difference: current[metric] - baseline[metric],
  };
}

/**
 * Compares the latest good photo with the earliest comparable one, so that one blurry photo does
 * not hide the progress before it. `results` are oldest first.
 */
export function calculateOverallTrend(
  results: readonly DatedMeasurement[],
  metric: Metric,
): Trend | null {
  const goodResults = results.filter(({ qualityWarnings }) => qualityWarnings.length === 0);
  const series = goodResults.length > 1 ? goodResults : results;
  const latest = series.at(-1);
  return latest ? calculateTrend(series.slice(0, -1), latest, metric) : null;
}
