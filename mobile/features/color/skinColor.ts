import { mapVector } from '@/lib/rgb';

import {
  applyGains,
  calculateHueAngle,
  calculateLuminance,
  convertLabToLinearRgb,
  type LabColor,
} from './cielab';

export const undertoneLabels = { cool: 'Cool', neutral: 'Neutral', warm: 'Warm' } as const;
export const correctives = ['green', 'lavender', 'none'] as const;

export type Undertone = keyof typeof undertoneLabels;
export type Corrective = (typeof correctives)[number];

export const NEUTRAL_MIN_HUE = 50;
export const NEUTRAL_MAX_HUE = 60;
/** In CIELAB units, a little above a just noticeable difference. */
const MIN_VISIBLE_DIFFERENCE = 3;

const depthClasses = [
  { label: 'Very light', cutoffAngle: 55 },
  { label: 'Light', cutoffAngle: 41 },
  { label: 'Intermediate', cutoffAngle: 28 },
  { label: 'Tan', cutoffAngle: 10 },
  { label: 'Brown', cutoffAngle: -30 },
];

export function classifyUndertone(hueAngle: number): Undertone {
  if (hueAngle < NEUTRAL_MIN_HUE) return 'cool';
  return hueAngle > NEUTRAL_MAX_HUE ? 'warm' : 'neutral';
}

export function classifyDepth(typologyAngle: number): string {
  return depthClasses.find(({ cutoffAngle }) => typologyAngle > cutoffAngle)?.label ?? 'Deep';
}

/** Removes the cast that `white` shows, and leaves the exposure as it is. */
export function correctColorCast(color: LabColor, white: LabColor): LabColor {
  const luminance = calculateLuminance(white);
  return applyGains(
    color,
    mapVector(convertLabToLinearRgb(white), (value) => luminance / value),
  );
}

/** Returns green when `area` is redder than `jaw`, and lavender when it is yellower. */
export function chooseCorrective(jaw: LabColor, area: LabColor): Corrective {
  // More light raises both `a` and `b`, so the area is compared at the jaw's luminance.
  const gain = calculateLuminance(jaw) / calculateLuminance(area);
  const matchedArea = applyGains(area, [gain, gain, gain]);
  if (calculateHueAngle(matchedArea) < calculateHueAngle(jaw)) {
    return matchedArea.a - jaw.a >= MIN_VISIBLE_DIFFERENCE ? 'green' : 'none';
  }
  return matchedArea.b - jaw.b >= MIN_VISIBLE_DIFFERENCE ? 'lavender' : 'none';
}
