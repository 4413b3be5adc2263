import fc from 'fast-check';

import { buildMeasurement } from '@/test/builders/photoResults';

import type { Measurement } from './schema';
import { calculateOverallTrend, calculateTrend } from './trend';

const score = fc.integer({ min: 0, max: 100 });

function buildResult(congestion: number, overrides: Partial<Measurement> = {}) {
  return { ...buildMeasurement({ congestion, ...overrides }), takenAt: '2026-09-12T17:00:00.000Z' };
}

function getVerdict(baseline: ReturnType<typeof buildResult>, current: Measurement) {
  return calculateTrend([baseline], current, 'congestion')?.verdict;
}

describe('calculateTrend', () => {
  it.each([
    [41, 'improved'],
    [42, 'within_variation'],
    [58, 'within_variation'],
    [59, 'worsened'],
  ])('calls a change from 50 to %d %s at a variation of 8', (currentScore, expectedVerdict) => {
    expect(getVerdict(buildResult(50), buildResult(currentScore))).toBe(expectedVerdict);
  });

  it('never compares results of different models', () => {
    fc.assert(
      fc.property(score, score, (first, second) => {
        expect(getVerdict(buildResult(first, { model: 'other' }), buildResult(second))).toBe(
          'different_model',
        );
      }),
    );
  });

  it('never compares when either photo has a quality warning', () => {
    fc.assert(
      fc.property(score, score, (first, second) => {
        const blurryResult = buildResult(first, { qualityWarnings: ['blurry'] });
        expect(getVerdict(blurryResult, buildResult(second))).toBe('quality_warning');
        expect(getVerdict(buildResult(second), blurryResult)).toBe('quality_warning');
      }),
    );
  });

  it('skips to the first comparable candidate', () => {
    const candidates = [buildResult(90, { qualityWarnings: ['blurry'] }), buildResult(60)];
    expect(calculateTrend(candidates, buildResult(40), 'congestion')?.difference).toBe(-20);
  });
});

describe('calculateOverallTrend', () => {
  it('needs two results', () => {
    expect(calculateOverallTrend([buildResult(50)], 'congestion')).toBeNull();
  });

  it('spans the first and the latest good photo', () => {
    const results = [
      buildResult(70),
      buildResult(60),
      buildResult(50),
      buildResult(5, { qualityWarnings: ['blurry'] }),
    ];
    expect(calculateOverallTrend(results, 'congestion')?.difference).toBe(-20);
  });
});
