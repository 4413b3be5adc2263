import { calculateHydrationNeed, formatVolume } from './hydration';

const atRest = { weightKg: 70, exerciseMinutes: 0, isHot: false, lifeStage: 'neither' };

describe('calculateHydrationNeed', () => {
  it.each([
    [{}, 1.96],
    [{ exerciseMinutes: 90 }, 2.71],
    [{ isHot: true }, 2.46],
    [{ lifeStage: 'pregnant' }, 2.26],
    [{ lifeStage: 'nursing' }, 2.66],
    [{ weightKg: 40 }, 1.5],
    [{ weightKg: 200 }, 4.5],
  ])('gives 70 kg at rest with %j a need of %d L', (overrides, expectedLiters) => {
    expect(calculateHydrationNeed({ ...atRest, ...overrides }).liters).toBe(expectedLiters);
  });
});

describe('formatVolume', () => {
  it('converts liters to US fluid ounces', () => {
    expect(formatVolume(1.96, 'us')).toBe('66 oz');
  });
});
