import type { Size } from '@/features/photoTools';

import { calculateChroma, calculateHueAngle, formatHex, type LabColor } from './cielab';
import type { ColorMeasurement, Sample, Samples, SampleTarget } from './schema';
import { chooseCorrective, classifyUndertone, correctColorCast } from './skinColor';

// Wide enough for every skin tone. They catch a tap on a wall, clothing or black hair.
const SKIN_LIMITS = { minLightness: 8, maxLightness: 97, minChroma: 3, minHue: -20, maxHue: 100 };
const WHITE_LIMITS = { minLightness: 55, maxLightness: 99.5, maxChroma: 35, minGainOverJaw: 5 };

export type SampleProblem = 'not_skin' | 'not_white' | 'overexposed';

function isSkinColor(color: LabColor): boolean {
  const hueAngle = calculateHueAngle(color);
  return (
    color.lightness >= SKIN_LIMITS.minLightness &&
    color.lightness <= SKIN_LIMITS.maxLightness &&
    calculateChroma(color) >= SKIN_LIMITS.minChroma &&
    hueAngle >= SKIN_LIMITS.minHue &&
    hueAngle <= SKIN_LIMITS.maxHue
  );
}

function findWhiteProblem({ color }: Sample, jaw: Sample | undefined): SampleProblem | null {
  // A clipped highlight is white under any light, so it shows no cast.
  if (color.lightness > WHITE_LIMITS.maxLightness) return 'overexposed';
  const isWhite =
    color.lightness >= WHITE_LIMITS.minLightness &&
    color.lightness >= (jaw?.color.lightness ?? 0) + WHITE_LIMITS.minGainOverJaw &&
    calculateChroma(color) <= WHITE_LIMITS.maxChroma;
  return isWhite ? null : 'not_white';
}

/** Returns the color of `sample`, corrected by the white reference if there is a usable one. */
export function getCorrectedColor(sample: Sample, { jaw, white }: Partial<Samples>): LabColor {
  return white && !findWhiteProblem(white, jaw)
    ? correctColorCast(sample.color, white.color)
    : sample.color;
}

export function findSampleProblem(
  samples: Partial<Samples>,
  target: SampleTarget,
): SampleProblem | null {
  const sample = samples[target];
  if (!sample) return null;
  if (target === 'white') return findWhiteProblem(sample, samples.jaw);
  return isSkinColor(getCorrectedColor(sample, samples)) ? null : 'not_skin';
}

export function measureColor(samples: Samples, image: Size): ColorMeasurement {
  const jaw = getCorrectedColor(samples.jaw, samples);
  const area = samples.area && getCorrectedColor(samples.area, samples);
  return {
    hex: formatHex(jaw),
    undertone: classifyUndertone(calculateHueAngle(jaw)),
    corrective: area ? chooseCorrective(jaw, area) : 'none',
    imageWidth: image.width,
    imageHeight: image.height,
    samples,
  };
}
