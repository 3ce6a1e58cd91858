import fc from 'fast-check';
import { distanceBetween } from 'geofire-common';
import { pointArbitrary } from '../../test/support/geo-arbitraries';
import { encodeGeohash, getBearingDegrees, getDistanceMeters, pickLatLng, wrapLongitude } from './point';

fc.configureGlobal({ seed: 1 });

describe('getDistanceMeters', () => {
  it('agrees with geofire-common', () => {
    fc.assert(
      fc.property(pointArbitrary, pointArbitrary, (from, to) => {
        const expectedKilometers = distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
        expect(getDistanceMeters(from, to) / 1000).toBeCloseTo(expectedKilometers, 3);
      }),
    );
  });

  it('measures across the antimeridian', () => {
    expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
  });
});

describe('getBearingDegrees', () => {
  it.each([
    [1, 0, 0],
    [0, 1, 90],
    [-1, 0, 180],
    [0, -1, 270],
  ])('from the origin to (%d, %d) is %d', (lat, lng, expected) => {
    expect(getBearingDegrees({ lat: 0, lng: 0 }, { lat, lng })).toBeCloseTo(expected);
  });

  it('points east across the antimeridian', () => {
    expect(getBearingDegrees({ lat: 0, lng: 179 }, { lat: 0, lng: -179 })).toBeCloseTo(90);
  });
});

describe('wrapLongitude', () => {
  it.each([
    [180, 180],
    [-180, -180],
    [181, -179],
    [-190, 170],
    [730, 10],
  ])('maps %d to %d', (lng, expected) => {
    expect(wrapLongitude(lng)).toBe(expected);
  });
});

describe('encodeGeohash', () => {
  it('encodes a known point', () => {
    expect(encodeGeohash({ lat: 57.64911, lng: 10.40744 })).toBe('u4pruydqqv');
  });
});

describe('pickLatLng', () => {
  it('omits other fields', () => {
    const camera = { lat: 1, lng: 2, zoom: 3 };
    expect(pickLatLng(camera)).toEqual({ lat: 1, lng: 2 });
  });
});
