import fc from 'fast-check';
import { meanBy, range, sortBy, sum } from 'lodash-es';
import { createDegreesArbitrary } from '../test/support/geo-arbitraries';
import { getDistanceMeters, type LatLng } from './geo/point';
import { MAX_WALK_STOPS } from './limits';
import { planWalk } from './walk';

fc.configureGlobal({ seed: 1 });

const stopArbitrary = fc.record({
  lat: createDegreesArbitrary(38.7, 38.75),
  lng: createDegreesArbitrary(-9.18, -9.12),
});
const stopsArbitrary = fc.array(stopArbitrary, { maxLength: MAX_WALK_STOPS, size: 'max' });

function createEquatorStops(longitudes: number[]) {
  return longitudes.map((lng) => ({ lat: 0, lng }));
}

function measureLeg(from: LatLng | null, to: LatLng) {
  return from ? getDistanceMeters(from, to) : 0;
}

function measureWalk(start: LatLng | null, stops: LatLng[]) {
  return sum(stops.map((stop, index) => measureLeg(stops[index - 1] ?? start, stop)));
}

/** Tries every order, skipping those that are already longer than the shortest found. */
function measureOptimalWalk(start: LatLng | null, stops: LatLng[]) {
  const distances = [...stops, start].map((from) => stops.map((to) => measureLeg(from, to)));
  let shortestLength = Infinity;
  function extendPath(last: number, remaining: number[], length: number) {
    if (length >= shortestLength) return;
    if (remaining.length === 0) shortestLength = length;
    for (const next of remaining) {
      const others = remaining.filter((index) => index !== next);
      extendPath(next, others, length + distances[last][next]);
    }
  }
  extendPath(stops.length, range(stops.length), 0);
  return shortestLength;
}

describe('planWalk', () => {
  it('returns no stops for no stops', () => {
    expect(planWalk(null, [])).toEqual([]);
  });

  it('visits collinear stops in order from the start', () => {
    expect(planWalk({ lat: 0, lng: 5 }, createEquatorStops([2, 4, 1, 3]))).toEqual(createEquatorStops([4, 3, 2, 1]));
  });

  it('starts at an outermost stop when start is null', () => {
    expect([1, 4]).toContain(planWalk(null, createEquatorStops([2, 4, 1, 3]))[0].lng);
  });

  it('crosses the antimeridian', () => {
    const stops = createEquatorStops([-179.8, 179.9, -179.9]);
    expect(planWalk({ lat: 0, lng: 179.8 }, stops)).toEqual(createEquatorStops([179.9, -179.9, -179.8]));
  });

  it('keeps stops that share a position', () => {
    expect(planWalk(null, createEquatorStops([1, 1, 1, 1]))).toHaveLength(4);
  });

  it('visits every stop once', () => {
    fc.assert(
      fc.property(fc.option(stopArbitrary), stopsArbitrary, (start, positions) => {
        const stops = positions.map((position, id) => ({ ...position, id }));
        expect(sortBy(planWalk(start, stops), 'id')).toEqual(stops);
      }),
    );
  });

  it('is deterministic', () => {
    fc.assert(
      fc.property(stopsArbitrary, (stops) => {
        expect(planWalk(null, stops)).toEqual(planWalk(null, stops));
      }),
    );
  });

  it.each([
    ['a fixed', stopArbitrary],
    ['a free', fc.constant(null)],
  ])('averages within 2 percent of the optimum with %s start', (_, startArbitrary) => {
    const walkArbitrary = fc.tuple(startArbitrary, fc.array(stopArbitrary, { minLength: 4, maxLength: 9 }));
    const meanRatio = meanBy(
      fc.sample(fc.noBias(walkArbitrary), 100),
      ([start, stops]) => measureWalk(start, planWalk(start, stops)) / measureOptimalWalk(start, stops),
    );
    expect(meanRatio).toBeLessThan(1.02);
  });
});
