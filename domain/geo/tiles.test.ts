import fc from 'fast-check';
import { boundsArbitrary, pointArbitrary } from '../../test/support/geo-arbitraries';
import { getEnclosingBounds } from './bounds';
import { countTiles, decodeQuadkey, getQuadkey, listQuadkeys } from './tiles';

fc.configureGlobal({ seed: 1 });

const levelArbitrary = fc.integer({ min: 1, max: 5 });

describe('getQuadkey', () => {
  it.each([
    [90, -180, '000'],
    [90, 180, '111'],
    [-90, -180, '222'],
    [-90, 180, '333'],
  ])('maps the corner (%d, %d) to %s', (lat, lng, expected) => {
    expect(getQuadkey({ lat, lng }, 3)).toBe(expected);
  });

  it('starts with the quadkey of every ancestor', () => {
    fc.assert(
      fc.property(pointArbitrary, fc.nat(20), (point, level) => {
        expect(getQuadkey(point, 20).slice(0, level)).toBe(getQuadkey(point, level));
      }),
    );
  });
});

describe('decodeQuadkey', () => {
  it('returns the column, the row and the level', () => {
    expect(decodeQuadkey('213')).toEqual({ column: 3, row: 5, level: 3 });
  });
});

describe('listQuadkeys', () => {
  it('includes the tile of every point in the bounds', () => {
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 1 }), levelArbitrary, (points, level) => {
        const pointQuadkeys = points.map((point) => getQuadkey(point, level));
        expect(listQuadkeys(getEnclosingBounds(points), level)).toEqual(expect.arrayContaining(pointQuadkeys));
      }),
    );
  });

  it('lists only the edge tiles for a box across the antimeridian', () => {
    expect(listQuadkeys({ west: 179, south: 1, east: -179, north: 2 }, 2)).toEqual(['13', '02']);
  });
});

describe('countTiles', () => {
  it('is an upper bound of the number of listed tiles', () => {
    fc.assert(
      fc.property(boundsArbitrary, levelArbitrary, (bounds, level) => {
        expect(countTiles(bounds, level)).toBeGreaterThanOrEqual(listQuadkeys(bounds, level).length);
      }),
    );
  });
});
