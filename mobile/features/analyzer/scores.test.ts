import { buildMeasurement } from '@/test/builders/photoResults';

import { describeDetections, describeLocation, getScoreBand } from './scores';

it.each([
  [33, 'low'],
  [34, 'moderate'],
  [66, 'moderate'],
  [67, 'high'],
])('puts a score of %d in the %s band', (score, expectedBand) => {
  expect(getScoreBand(score)).toBe(expectedBand);
});

it.each([
  ['congestion', '2 small red marks'],
  ['photodamage', '1 dark spot'],
  ['aging', 'No distinct marks to show'],
] as const)('counts only the detections of %s', (metric, expectedText) => {
  expect(describeDetections(buildMeasurement(), metric)).toBe(expectedText);
});

describe('describeLocation', () => {
  it('names the highest-scoring areas, with both cheeks as one', () => {
    expect(describeLocation(buildMeasurement(), 'congestion')).toBe('Mostly chin and cheeks');
  });

  it('names no area when the scores are even', () => {
    expect(describeLocation(buildMeasurement(), 'photodamage')).toBe('Spread across the face');
  });

  it('names no area for a score of 0', () => {
    expect(describeLocation(buildMeasurement({ aging: 0 }), 'aging')).toBe('Nothing stands out');
  });
});
