import fc from 'fast-check';
import type { Pin } from '../../domain/map/pin';
import { CATEGORIES, MOODS } from '../../domain/schemas/place';
import { createDegreesArbitrary, pointArbitrary } from './geo-arbitraries';

/** Two thirds of the positions are on one spot or in one block, so that buckets overflow at every level. */
const positionArbitrary = fc.oneof(
  pointArbitrary,
  fc.constant({ lat: 38.7105, lng: -9.1395 }),
  fc.record({ lat: createDegreesArbitrary(38.71, 38.712), lng: createDegreesArbitrary(-9.14, -9.138) }),
);

export const pinIdArbitrary = fc.nat(19).map((index) => `place${index}`);

export const pinArbitrary: fc.Arbitrary<Pin> = fc
  .record({
    id: pinIdArbitrary,
    title: fc.string({ unit: 'grapheme' }),
    category: fc.constantFrom(...CATEGORIES),
    tags: fc.subarray([...MOODS]),
    position: positionArbitrary,
  })
  .map(({ position, ...fields }) => ({ ...fields, ...position, ownerId: 'owner', thumbnailUrl: 'thumbnail.jpg' }));

export const pinsArbitrary = fc.uniqueArray(pinArbitrary, {
  selector: (pin) => pin.id,
  minLength: 1,
  maxLength: 15,
  size: 'max',
});
