import fc from 'fast-check';
import { boundsArbitrary, pointArbitrary } from '../../test/support/geo-arbitraries';
import { containsPoint, getEnclosingBounds, getLongitudeSpan, mergeBounds, splitAtAntimeridian } from './bounds';

fc.configureGlobal({ seed: 1 });

const FIJI = { west: 177, south: -20, east: -178, north: -15 };
const pointsArbitrary = fc.array(pointArbitrary, { minLength: 1 });

describe('getEnclosingBounds', () => {
  it('contains every point', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const bounds = getEnclosingBounds(points);
        expect(points.filter((point) => !containsPoint(bounds, point))).toEqual([]);
      }),
    );
  });

  it('is as narrow as the best choice of a western edge', () => {
    fc.assert(
      fc.property(pointsArbitrary, (points) => {
        const spans = points.map((west) =>
          Math.max(...points.map((east) => getLongitudeSpan({ west: west.lng, east: east.lng, south: 0, north: 0 }))),
        );
        expect(getLongitudeSpan(getEnclosingBounds(points))).toBeCloseTo(Math.min(...spans), 9);
      }),
    );
  });
});

describe('mergeBounds', () => {
  it('returns the union', () => {
    const boxes = [
      { west: 0, south: 1, east: 2, north: 3 },
      { west: 1, south: -1, east: 5, north: 2 },
    ];
    expect(mergeBounds(boxes)).toEqual({ west: 0, south: -1, east: 5, north: 3 });
  });
});

describe('getLongitudeSpan', () => {
  it('measures across the antimeridian', () => {
    expect(getLongitudeSpan(FIJI)).toBe(5);
  });
});

describe('containsPoint', () => {
  it.each([
    [-17, 179, true],
    [-17, -179, true],
    [-17, 0, false],
    [-21, 179, false],
  ])('for (%d, %d) in a box across the antimeridian is %s', (lat, lng, expected) => {
    expect(containsPoint(FIJI, { lat, lng })).toBe(expected);
  });
});

describe('splitAtAntimeridian', () => {
  it('splits a crossing box in two', () => {
    expect(splitAtAntimeridian(FIJI)).toEqual([
      { ...FIJI, east: 180 },
      { ...FIJI, west: -180 },
    ]);
  });

  it('covers the same points as the original box', () => {
    fc.assert(
      fc.property(boundsArbitrary, pointArbitrary, (bounds, point) => {
        expect(splitAtAntimeridian(bounds).some((box) => containsPoint(box, point))).toBe(containsPoint(bounds, point));
      }),
    );
  });
});
