import fc from 'fast-check';
import { pointArbitrary } from '../../test/support/geo-arbitraries';
import { projectPoint, unprojectPoint } from './mercator';
import { getDistanceMeters } from './point';

fc.configureGlobal({ seed: 1 });

describe('projectPoint', () => {
  it.each([
    [0, 0, 0.5, 0.5],
    [90, -180, 0, 0],
    [-90, 180, 1, 1],
  ])('maps (%d, %d) to x = %d, y = %d', (lat, lng, x, y) => {
    expect(projectPoint({ lat, lng })).toEqual({ x, y });
  });

  it('maps latitude 66.5133 to a quarter of the height', () => {
    expect(projectPoint({ lat: 66.5133, lng: 0 }).y).toBeCloseTo(0.25, 5);
  });
});

describe('unprojectPoint', () => {
  it('inverts projectPoint', () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        expect(getDistanceMeters(unprojectPoint(projectPoint(point)), point)).toBeLessThan(0.001);
      }),
    );
  });

  it('wraps an x beyond the antimeridian', () => {
    expect(unprojectPoint({ x: 1.25, y: 0.5 })).toEqual({ lat: 0, lng: -90 });
  });
});
