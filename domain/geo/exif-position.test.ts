import { readExifPosition } from './exif-position';

function createExif(lat: unknown, latitudeRef: string, lng: unknown, longitudeRef: string) {
  return { GPSLatitude: lat, GPSLatitudeRef: latitudeRef, GPSLongitude: lng, GPSLongitudeRef: longitudeRef };
}

describe('readExifPosition', () => {
  it('applies the hemispheres to the unsigned degrees of iOS', () => {
    expect(readExifPosition(createExif(34.9, 'S', 56.2, 'W'))).toEqual({ lat: -34.9, lng: -56.2 });
  });

  it('does not negate the signed degrees of Android again', () => {
    expect(readExifPosition(createExif(-34.9, 'S', -56.2, 'W'))).toEqual({ lat: -34.9, lng: -56.2 });
  });

  it('accepts a position on the prime meridian', () => {
    expect(readExifPosition(createExif(51.5, 'N', 0, 'E'))).toEqual({ lat: 51.5, lng: 0 });
  });

  it.each([
    ['null', null],
    ['undefined', undefined],
    ['a photo without GPS tags', { Orientation: 1 }],
    ['a missing longitude', { GPSLatitude: 38.7 }],
    ['a redacted position', createExif(0, '', 0, '')],
    ['NaN', createExif(NaN, 'N', NaN, 'E')],
    ['a latitude beyond the map', createExif(89, 'N', 10, 'E')],
    ['a longitude out of range', createExif(10, 'N', 181, 'E')],
  ])('returns null for %s', (_, exif) => {
    expect(readExifPosition(exif)).toBeNull();
  });
});
