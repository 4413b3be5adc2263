import { roundToDecimals } from '@/lib/numbers';
import { encodeGamma, mapVector, type Matrix3, multiplyMatrix, type Vector3 } from '@/lib/rgb';

/** A CIELAB color under D65. `a` runs from green to red and `b` from blue to yellow. */
export interface LabColor {
  lightness: number;
  a: number;
  b: number;
}

const RGB_TO_XYZ: Matrix3 = [
  [0.4124564, 0.3575761, 0.1804375],
  [0.2126729, 0.7151522, 0.072175],
  [0.0193339, 0.119192, 0.9503041],
];
const XYZ_TO_RGB: Matrix3 = [
  [3.2404542, -1.5371385, -0.4985314],
  [-0.969266, 1.8760108, 0.041556],
  [0.0556434, -0.2040259, 1.0572252],
];
const WHITE_POINT = multiplyMatrix(RGB_TO_XYZ, [1, 1, 1]);
/** Below this value, CIELAB replaces its cube root with a straight line. */
const DELTA = 6 / 29;
const DEGREES_PER_RADIAN = 180 / Math.PI;

function compressRatio(ratio: number): number {
  return ratio > DELTA ** 3 ? Math.cbrt(ratio) : ratio / (3 * DELTA ** 2) + 4 / 29;
}

function expandRatio(value: number): number {
  return value > DELTA ? value ** 3 : 3 * DELTA ** 2 * (value - 4 / 29);
}

export function convertLinearRgbToLab(rgb: Vector3): LabColor {
  const [x, y, z] = mapVector(multiplyMatrix(RGB_TO_XYZ, rgb), (value, axis) =>
    compressRatio(value / WHITE_POINT[axis]),
  );
  return { lightness: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

export function convertLabToLinearRgb({ lightness, a, b }: LabColor): Vector3 {
  const y = (lightness + 16) / 116;
  const xyz = mapVector(
    [y + a / 500, y, y - b / 200],
    (value, axis) => expandRatio(value) * WHITE_POINT[axis],
  );
  return multiplyMatrix(XYZ_TO_RGB, xyz);
}

export function convertLchToLab(lightness: number, chroma: number, hueAngle: number): LabColor {
  const radians = hueAngle / DEGREES_PER_RADIAN;
  return { lightness, a: chroma * Math.cos(radians), b: chroma * Math.sin(radians) };
}

/** Formats the nearest sRGB color as `#RRGGBB`. */
export function formatHex(color: LabColor): string {
  const bytes = convertLabToLinearRgb(color).map(encodeGamma);
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
}

export function calculateLuminance({ lightness }: LabColor): number {
  return expandRatio((lightness + 16) / 116);
}

export function calculateChroma({ a, b }: LabColor): number {
  return Math.hypot(a, b);
}

/** Rounded to the one decimal that is shown, so that an angle always agrees with its class. */
function calculateAngle(y: number, x: number): number {
  return roundToDecimals(Math.atan2(y, x) * DEGREES_PER_RADIAN, 1);
}

/** In degrees from −180 to 180. Red is near 0 and yellow near 90. */
export function calculateHueAngle({ a, b }: LabColor): number {
  return calculateAngle(b, a);
}

/** The Individual Typology Angle in degrees, which is higher for lighter skin. */
export function calculateTypologyAngle({ lightness, b }: LabColor): number {
  return calculateAngle(lightness - 50, b);
}

/** Multiplies each linear RGB channel by its gain, as a change of light would. */
export function applyGains(color: LabColor, gains: Vector3): LabColor {
  return convertLinearRgbToLab(
    mapVector(convertLabToLinearRgb(color), (value, channel) => value * gains[channel]),
  );
}
