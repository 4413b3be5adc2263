export const MAX_SCALE = 6;
export const DOUBLE_TAP_SCALE = 2.5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A scale around the viewport's center, followed by a translation. */
export interface Transform extends Point {
  scale: number;
}

export const IDENTITY: Transform = { scale: 1, x: 0, y: 0 };

/** Moves the content by `offset`, as far as it still covers the viewport. */
export function applyPan({ scale, x, y }: Transform, offset: Point, viewport: Size): Transform {
  'worklet';
  const maxX = ((scale - 1) * viewport.width) / 2;
  const maxY = ((scale - 1) * viewport.height) / 2;
  return {
    scale,
    x: Math.min(Math.max(x + offset.x, -maxX), maxX),
    y: Math.min(Math.max(y + offset.y, -maxY), maxY),
  };
}

/** Multiplies the scale by `factor` and keeps the content under `focalPoint` in position. */
export function applyZoom(
  transform: Transform,
  factor: number,
  focalPoint: Point,
  viewport: Size,
): Transform {
  'worklet';
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_SCALE);
  const growth = scale / transform.scale - 1;
  const offset = {
    x: (transform.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (transform.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return applyPan({ ...transform, scale }, offset, viewport);
}
