import { clampValue } from '@/lib/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rectangle in image pixels. It can extend past the image. */
export type Viewport = Point & Size;

const MARGIN_FACTOR = 1.3;
const MIN_VISIBLE_FRACTION = 0.1;
const TYPICAL_WIDTH_POINTS = 350;

interface Extent {
  center: number;
  length: number;
}

function measureExtent(values: readonly number[], imageLength: number): Extent {
  if (values.length === 0) return { center: imageLength / 2, length: imageLength };
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const length = MARGIN_FACTOR * (maximum - minimum);
  return {
    center: (minimum + maximum) / 2,
    length: clampValue(length, MIN_VISIBLE_FRACTION * imageLength, imageLength),
  };
}

function calculateOrigin(center: number, length: number, imageLength: number): number {
  const excess = imageLength - length;
  return excess < 0 ? excess / 2 : clampValue(center - length / 2, 0, excess);
}

/** Returns a viewport of `aspectRatio` around `points`, or around the whole image without any. */
export function fitViewport(image: Size, points: readonly Point[], aspectRatio: number): Viewport {
  const horizontal = measureExtent(
    points.map(({ x }) => x),
    image.width,
  );
  const vertical = measureExtent(
    points.map(({ y }) => y),
    image.height,
  );
  const width = Math.max(horizontal.length, vertical.length * aspectRatio);
  const height = width / aspectRatio;
  return {
    x: calculateOrigin(horizontal.center, width, image.width),
    y: calculateOrigin(vertical.center, height, image.height),
    width,
    height,
  };
}

/** Sizes annotations on a viewport that is drawn across a typical phone. */
export function estimatePixelsPerPoint(viewport: Viewport): number {
  return viewport.width / TYPICAL_WIDTH_POINTS;
}
