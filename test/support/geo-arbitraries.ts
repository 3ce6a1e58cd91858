import fc from 'fast-check';
import { MAX_LATITUDE } from '../../domain/limits';

const MICRODEGREES_PER_DEGREE = 1_000_000;

/** Uniform over the range, unlike `fc.double`, which mostly generates values next to zero. */
export function createDegreesArbitrary(min: number, max: number) {
  return fc
    .integer({ min: Math.round(min * MICRODEGREES_PER_DEGREE), max: Math.round(max * MICRODEGREES_PER_DEGREE) })
    .map((microdegrees) => microdegrees / MICRODEGREES_PER_DEGREE);
}

export const pointArbitrary = fc.record(
  { lat: createDegreesArbitrary(-MAX_LATITUDE, MAX_LATITUDE), lng: createDegreesArbitrary(-180, 180) },
  { noNullPrototype: true },
);

/** About half of these cross the antimeridian. */
export const boundsArbitrary = fc.tuple(pointArbitrary, pointArbitrary).map(([first, second]) => ({
  west: first.lng,
  east: second.lng,
  south: Math.min(first.lat, second.lat),
  north: Math.max(first.lat, second.lat),
}));
