import fc from 'fast-check';

import { fitViewport } from './geometry';

const image = { width: 768, height: 1024 };
const point = fc.record({ x: fc.nat(image.width), y: fc.nat(image.height) });
const TOLERANCE = 1e-6;

describe('fitViewport', () => {
  it('contains every point at the requested aspect ratio', () => {
    fc.assert(
      fc.property(
        fc.array(point, { minLength: 1 }),
        fc.constantFrom(0.5, 1, 1.5),
        (points, aspectRatio) => {
          const { x, y, width, height } = fitViewport(image, points, aspectRatio);
          expect(width / height).toBeCloseTo(aspectRatio);
          for (const position of points) {
            expect(Math.abs(position.x - x - width / 2)).toBeLessThan(width / 2 + TOLERANCE);
            expect(Math.abs(position.y - y - height / 2)).toBeLessThan(height / 2 + TOLERANCE);
          }
        },
      ),
    );
  });

  it('centers the whole image without points', () => {
    expect(fitViewport(image, [], 1)).toEqual({ x: -128, y: 0, width: 1024, height: 1024 });
  });
});
