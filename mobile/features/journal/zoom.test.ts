import fc from 'fast-check';

import { IDENTITY, MAX_SCALE, applyPan, applyZoom } from './zoom';

const viewport = { width: 400, height: 600 };

describe('applyZoom', () => {
  it('keeps the content under the focal point in position', () => {
    expect(applyZoom(IDENTITY, 2, { x: 300, y: 150 }, viewport)).toEqual({
      scale: 2,
      x: -100,
      y: 150,
    });
  });

  it.each([
    [100, MAX_SCALE],
    [0.1, 1],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(applyZoom(IDENTITY, factor, { x: 0, y: 0 }, viewport).scale).toBe(expectedScale);
  });
});

describe('a sequence of pinches and drags', () => {
  it('leaves the content covering the viewport', () => {
    const point = fc.record({
      x: fc.integer({ min: -900, max: 900 }),
      y: fc.integer({ min: -900, max: 900 }),
    });
    const gesture = fc.tuple(fc.double({ min: 0.1, max: 10, noNaN: true }), point, point);
    fc.assert(
      fc.property(fc.array(gesture), (gestures) => {
        const { scale, x, y } = gestures.reduce(
          (transform, [factor, focalPoint, offset]) =>
            applyPan(applyZoom(transform, factor, focalPoint, viewport), offset, viewport),
          IDENTITY,
        );
        expect(Math.abs(x) * 2).toBeLessThanOrEqual((scale - 1) * viewport.width);
        expect(Math.abs(y) * 2).toBeLessThanOrEqual((scale - 1) * viewport.height);
      }),
    );
  });
});
