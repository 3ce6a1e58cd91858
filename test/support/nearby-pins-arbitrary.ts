import { wrapLongitude } from '@domain/geo/point';
import { MAX_LATITUDE } from '@domain/limits';
import type { Pin } from '@domain/map/pin';
import { CATEGORIES, MOODS } from '@domain/schemas/place';
import fc from 'fast-check';
import { clamp } from 'lodash-es';
import { createDegreesArbitrary } from './geo-arbitraries';

/** Half of the centers are at a polar edge of the map, and half are at the antimeridian. */
const centerArbitrary = fc.record({
  lat: fc.oneof(createDegreesArbitrary(-MAX_LATITUDE, MAX_LATITUDE), fc.constantFrom(-85, -84.99, 84.99, 85)),
  lng: fc.oneof(createDegreesArbitrary(-180, 180), fc.constantFrom(-180, -179.999, 179.999, 180)),
});

const offsetPinArbitrary = fc.record({
  north: createDegreesArbitrary(-1, 1),
  east: createDegreesArbitrary(-1, 1),
  category: fc.constantFrom(...CATEGORIES),
  tags: fc.subarray([...MOODS]),
});

/** Up to `maxLength` pins in a square around `center`, whose half side is one of `spreadsDegrees` of latitude. */
export function createNearbyPinsArbitrary(spreadsDegrees: number[], maxLength: number) {
  return fc
    .tuple(
      centerArbitrary,
      fc.constantFrom(...spreadsDegrees),
      fc.array(offsetPinArbitrary, { maxLength, size: 'max' }),
    )
    .map(([center, spread, offsetPins]) => {
      const pins: Pin[] = offsetPins.map(({ north, east, category, tags }, index) => ({
        id: `place${index}`,
        ownerId: 'owner',
        title: 'Place',
        thumbnailUrl: 'thumbnail.jpg',
        category,
        tags,
        lat: clamp(center.lat + north * spread, -MAX_LATITUDE, MAX_LATITUDE),
        lng: wrapLongitude(center.lng + (east * spread) / Math.cos((center.lat * Math.PI) / 180)),
      }));
      return { center, pins };
    });
}
