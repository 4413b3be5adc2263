import type { Point, Size } from '@/features/photoTools';
import { clampValue, sumValues } from '@/lib/numbers';
import { decodePixels } from '@/lib/rgb';
import type { PixelRectangle } from '@/services';

import { convertLinearRgbToLab, type LabColor } from './cielab';

/** In pixels of a 1024-pixel photo: about 8 mm of a face that fills the frame. */
export const PATCH_SIDE = 21;

/** Returns the square around `center`, moved inside the image where it would cross an edge. */
export function getPatchRectangle(center: Point, image: Size): PixelRectangle {
  const side = Math.min(PATCH_SIDE, image.width, image.height);
  return {
    originX: clampValue(Math.round(center.x - side / 2), 0, image.width - side),
    originY: clampValue(Math.round(center.y - side / 2), 0, image.height - side),
    width: side,
    height: side,
  };
}

function calculateMedian(values: readonly number[]): number {
  const middleIndex = (values.length - 1) / 2;
  const middleValues = [...values]
    .sort((a, b) => a - b)
    .slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1);
  return sumValues(middleValues) / middleValues.length;
}

/** The median of each CIELAB axis, which ignores a freckle, a hair or a glint. `pixels` are RGBA. */
export function calculateMedianColor(pixels: Uint8Array): LabColor {
  const colors = decodePixels(pixels).map(convertLinearRgbToLab);
  return {
    lightness: calculateMedian(colors.map(({ lightness }) => lightness)),
    a: calculateMedian(colors.map(({ a }) => a)),
    b: calculateMedian(colors.map(({ b }) => b)),
  };
}
