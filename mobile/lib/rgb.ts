import { clampValue } from './numbers';

export type Vector3 = readonly [number, number, number];
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

export const BYTES_PER_PIXEL = 4;

const LINEAR_DISPLAY_P3_TO_SRGB: Matrix3 = [
  [1.22494, -0.22494, 0],
  [-0.04206, 1.04206, 0],
  [-0.01964, -0.07864, 1.09828],
];

export function mapVector<Item>(
  [first, second, third]: readonly [Item, Item, Item],
  convert: (item: Item, index: 0 | 1 | 2) => number,
): Vector3 {
  return [convert(first, 0), convert(second, 1), convert(third, 2)];
}

export function multiplyMatrix(matrix: Matrix3, [x, y, z]: Vector3): Vector3 {
  return mapVector(matrix, (row) => row[0] * x + row[1] * y + row[2] * z);
}

/** Converts an sRGB or Display P3 byte to linear light in 0..1. */
export function decodeGamma(byte: number): number {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** The inverse of `decodeGamma`. A value outside 0..1 is clamped. */
export function encodeGamma(linearValue: number): number {
  const value = clampValue(linearValue, 0, 1);
  return Math.round(
    255 * (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055),
  );
}

/** Returns the color of each RGBA pixel in linear light. */
export function decodePixels(pixels: Uint8Array): Vector3[] {
  return Array.from({ length: pixels.length / BYTES_PER_PIXEL }, (_, pixelIndex) => {
    const [red = 0, green = 0, blue = 0] = pixels.subarray(pixelIndex * BYTES_PER_PIXEL);
    return mapVector([red, green, blue], decodeGamma);
  });
}

export function convertDisplayP3ToSrgb(pixels: Uint8Array): Uint8Array {
  return Uint8Array.from(
    decodePixels(pixels).flatMap((color) => [
      ...multiplyMatrix(LINEAR_DISPLAY_P3_TO_SRGB, color).map(encodeGamma),
      255,
    ]),
  );
}
