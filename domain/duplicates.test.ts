import fc from 'fast-check';
import { minBy } from 'lodash-es';
import { createNearbyPinsArbitrary } from '../test/support/nearby-pins-arbitrary';
import { findDuplicate } from './duplicates';
import { listGeohashRanges } from './geo/geohash-ranges';
import { encodeGeohash, getDistanceMeters } from './geo/point';

const PLACE = { id: 'new', title: 'Place', category: 'corner', lat: 51.76, lng: 19.46 } as const;
const blockArbitrary = createNearbyPinsArbitrary([0.0004], 20);

const isDuplicateTitle = (title: string, otherTitle: string) =>
  findDuplicate({ ...PLACE, title }, [{ ...PLACE, id: 'other', title: otherTitle }]) !== null;

test.each([
  ['Łódź Courtyard', 'lodz courtyard!', true],
  ['Łódź Courtyard', 'The courtyard, Łódź', true],
  ['Łódź Courtyard', 'Lodz Cortyard', true],
  ['Alt-Markt', 'Altmarkt', true],
  ['🌳🌳🌳', '🌳🌳🌳', true],
  ['🌳🌳🌳', 'Łódź Courtyard', false],
  ['Blue Door', 'Fig Tree', false],
  ['North Tower', 'North Garden', false],
])('"%s" and "%s" on one spot are duplicates: %s', (title, otherTitle, isDuplicate) => {
  expect([isDuplicateTitle(title, otherTitle), isDuplicateTitle(otherTitle, title)]).toEqual([
    isDuplicate,
    isDuplicate,
  ]);
});

test('the duplicate is the nearest place of the same category within 30 m', () => {
  const property = fc.property(blockArbitrary, ({ center, pins }) => {
    const candidates = pins.filter((pin) => pin.category === PLACE.category && getDistanceMeters(center, pin) <= 30);
    const nearest = minBy(candidates, (pin) => getDistanceMeters(center, pin)) ?? null;
    expect(findDuplicate({ ...PLACE, ...center }, pins)).toBe(nearest);
  });
  fc.assert(property, { seed: 1 });
});

test('the ranges that are read for duplicates cover every place within 30 m', () => {
  const property = fc.property(blockArbitrary, ({ center, pins }) => {
    const ranges = listGeohashRanges(center, 30);
    const geohashes = pins.filter((pin) => getDistanceMeters(center, pin) <= 30).map(encodeGeohash);
    expect(geohashes.filter((hash) => !ranges.some(({ start, end }) => hash >= start && hash < end))).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a place that is being edited is not its own duplicate', () => {
  expect(findDuplicate(PLACE, [PLACE])).toBeNull();
});
