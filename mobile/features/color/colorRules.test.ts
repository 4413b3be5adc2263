import fc from 'fast-check';

import { buildPixels } from '@/test/builders/pixels';

import {
  applyGains,
  calculateLuminance,
  calculateTypologyAngle,
  convertLchToLab,
  formatHex,
  type LabColor,
} from './cielab';
import { calculateMedianColor, getPatchRectangle } from './patch';
import { findSampleProblem, measureColor } from './samples';
import { chooseCorrective, classifyDepth, classifyUndertone, correctColorCast } from './skinColor';

function generateNumber(min: number, max: number) {
  return fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
}

function parseHex(hex: string) {
  return calculateMedianColor(buildPixels(hex));
}

function buildSample(hex: string) {
  return { x: 0, y: 0, color: parseHex(hex) };
}

function expectSameColor(actual: LabColor, { lightness, a, b }: LabColor) {
  expect(actual).toEqual({
    lightness: expect.closeTo(lightness, 1),
    a: expect.closeTo(a, 1),
    b: expect.closeTo(b, 1),
  });
}

const hexColor = fc
  .nat(0xffffff)
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
const skinColor = fc
  .tuple(generateNumber(22, 85), generateNumber(8, 28), generateNumber(35, 75))
  .map((coordinates) => convertLchToLab(...coordinates));
const gain = generateNumber(0.5, 1.5);

describe('CIELAB', () => {
  it.each([
    ['#FFFFFF', 100, 0, 0],
    ['#000000', 0, 0, 0],
    ['#FF0000', 53.24, 80.09, 67.2],
    ['#00FF00', 87.73, -86.18, 83.18],
    ['#0000FF', 32.3, 79.19, -107.86],
  ])('converts %s to its standard coordinates', (hex, lightness, a, b) => {
    expectSameColor(parseHex(hex), { lightness, a, b });
  });

  it('round-trips every sRGB color', () => {
    fc.assert(fc.property(hexColor, (hex) => formatHex(parseHex(hex)) === hex));
  });

  it('measures the typology angle from a lightness of 50', () => {
    expect(calculateTypologyAngle({ lightness: 70, a: 5, b: 20 })).toBeCloseTo(45);
  });
});

describe('a patch', () => {
  it('has the color of its majority, whatever the other pixels are', () => {
    fc.assert(
      fc.property(hexColor, fc.array(hexColor), (majorityHex, outliers) => {
        const pixels = buildPixels(...outliers, majorityHex, ...outliers.map(() => majorityHex));
        expect(formatHex(calculateMedianColor(pixels))).toBe(majorityHex);
      }),
    );
  });

  it('lies inside an image of any size', () => {
    const side = fc.integer({ min: 1, max: 1024 });
    const coordinate = generateNumber(-50, 1100);
    fc.assert(
      fc.property(side, side, coordinate, coordinate, (width, height, x, y) => {
        const patch = getPatchRectangle({ x, y }, { width, height });
        expect(Math.min(patch.originX, patch.originY)).toBeGreaterThanOrEqual(0);
        expect(patch.originX + patch.width).toBeLessThanOrEqual(width);
        expect(patch.originY + patch.height).toBeLessThanOrEqual(height);
      }),
    );
  });
});

it.each([
  [49.9, 'cool'],
  [50, 'neutral'],
  [60, 'neutral'],
  [60.1, 'warm'],
])('classifies a hue angle of %d as %s', (hueAngle, expectedUndertone) => {
  expect(classifyUndertone(hueAngle)).toBe(expectedUndertone);
});

it.each([
  [55, 'Very light', 'Light'],
  [41, 'Light', 'Intermediate'],
  [28, 'Intermediate', 'Tan'],
  [10, 'Tan', 'Brown'],
  [-30, 'Brown', 'Deep'],
])('separates depths at a typology angle of %d', (cutoffAngle, ...expectedDepths) => {
  expect([cutoffAngle + 0.1, cutoffAngle].map(classifyDepth)).toEqual(expectedDepths);
});

describe('the white reference', () => {
  const paper = parseHex('#E6E6E6');

  it('changes nothing when it is neutral', () => {
    fc.assert(
      fc.property(hexColor, (hex) => formatHex(correctColorCast(parseHex(hex), paper)) === hex),
    );
  });

  it('removes any cast and keeps the exposure', () => {
    fc.assert(
      fc.property(skinColor, fc.tuple(gain, gain, gain), (skin, cast) => {
        const white = applyGains(paper, cast);
        const exposure = calculateLuminance(white) / calculateLuminance(paper);
        expectSameColor(
          correctColorCast(applyGains(skin, cast), white),
          applyGains(skin, [exposure, exposure, exposure]),
        );
      }),
    );
  });

  it.each([
    ['#F1E9DA', null],
    ['#FFFFFF', 'overexposed'],
    ['#F5E050', 'not_white'],
    ['#505050', 'not_white'],
    ['#E2B48F', 'not_white'],
  ])('of %s has the problem %s', (hex, expectedProblem) => {
    const samples = { jaw: buildSample('#E2B48F'), white: buildSample(hex) };
    expect(findSampleProblem(samples, 'white')).toBe(expectedProblem);
  });
});

describe('the corrective, at every skin tone,', () => {
  it('is green for a redder area', () => {
    fc.assert(
      fc.property(skinColor, (jaw) => chooseCorrective(jaw, { ...jaw, a: jaw.a + 4 }) === 'green'),
    );
  });

  it('is lavender for a yellower area', () => {
    fc.assert(
      fc.property(
        skinColor,
        (jaw) => chooseCorrective(jaw, { ...jaw, b: jaw.b + 4 }) === 'lavender',
      ),
    );
  });

  it('is none for the same skin in more or less light', () => {
    fc.assert(
      fc.property(skinColor, gain, (jaw, exposure) => {
        expect(chooseCorrective(jaw, applyGains(jaw, [exposure, exposure, exposure]))).toBe('none');
      }),
    );
  });
});

describe('the jaw', () => {
  it('is accepted at every skin tone', () => {
    fc.assert(
      fc.property(
        skinColor,
        (color) => findSampleProblem({ jaw: { x: 0, y: 0, color } }, 'jaw') === null,
      ),
    );
  });

  it.each(['#708D80', '#3050C0', '#000000', '#808080', '#FFFFFF'])('is refused as %s', (hex) => {
    expect(findSampleProblem({ jaw: buildSample(hex) }, 'jaw')).toBe('not_skin');
  });

  it('alone gives a hex and an undertone, and no corrective', () => {
    expect(measureColor({ jaw: buildSample('#C69265') }, { width: 1, height: 1 })).toMatchObject({
      hex: '#C69265',
      undertone: 'warm',
      corrective: 'none',
    });
  });
});
