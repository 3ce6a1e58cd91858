import { UNKNOWN_COUNTRY } from '../schemas/place';
import { findCountryCode } from './country';

describe('findCountryCode', () => {
  it.each([
    ['Lisbon', 'PT', 38.71, -9.14],
    ['Paris', 'FR', 48.86, 2.35],
    ['London', 'GB', 51.51, -0.13],
    ['Montevideo', 'UY', -34.91, -56.19],
    ['Hong Kong', 'HK', 22.28, 114.16],
    ['the Vatican', 'VA', 41.9029, 12.4534],
    ['Tenerife', 'ES', 28.27, -16.64],
    ['Ceuta', 'ES', 35.889, -5.32],
    ['Ascension Island', 'SH', -7.94, -14.37],
    ['Taveuni, east of the antimeridian,', 'FJ', -16.8, -179.9],
    ['the mid-Atlantic', UNKNOWN_COUNTRY, 30, -40],
  ])('places %s in %s', (_, expected, lat, lng) => {
    expect(findCountryCode({ lat, lng })).toBe(expected);
  });
});
