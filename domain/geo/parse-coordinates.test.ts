import fc from 'fast-check';
import { pointArbitrary } from '../../test/support/geo-arbitraries';
import { parseCoordinates } from './parse-coordinates';

fc.configureGlobal({ seed: 1 });

function createExpectedResult(lat: number, lng: number) {
  return { kind: 'point', point: { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) } };
}

function formatSexagesimal(degrees: number, hemispheres: string) {
  const seconds = Math.round(Math.abs(degrees) * 360_000) / 100;
  const hemisphere = hemispheres[degrees < 0 ? 1 : 0];
  return `${Math.floor(seconds / 3600)}°${Math.floor(seconds / 60) % 60}'${(seconds % 60).toFixed(2)}"${hemisphere}`;
}

describe('parseCoordinates', () => {
  it.each([
    '38.7139, -9.1334',
    '38.7139,-9.1334',
    ' 38.7139 \n -9.1334 ',
    '(38.7139, -9.1334)',
    '[38.7139; -9.1334]',
    '38.7139 / -9.1334',
    '38.7139, -9.1334.',
    '\u200E38.7139,\u00A0−9.1334',
    '３８．７１３９，－９．１３３４',
    '38,7139 -9,1334',
    '38,7139, -9,1334',
    '38,7139,-9,1334',
    '38,7139; -9,1334',
    '+38.7139°, -9.1334°',
    '38.7139° N, 9.1334° W',
    '38,7139° n, 9,1334° w',
    '38.7139N9.1334W',
    'N38.7139 W9.1334',
    '9.1334 West, 38.7139 North',
    `38°42'50.0"N 9°08'00.2"W`,
    '38º 42′ 50″ N, 9º 8′ 0.2″ W',
    '38°42’50”N 9°8’0,2”W',
    '38 42 50 N 9 8 0.2 W',
    'N 38° 42.834 W 009° 08.004',
    'lat: 38.7139, lng: -9.1334',
    'Longitude -9.1334 Latitude 38.7139',
    'geo:38.7139,-9.1334;u=35',
    'geo:0,0?q=38.7139,-9.1334(Castle)',
    'https://www.google.com/maps/@38.7139,-9.1334,17z',
    'https://www.google.com/maps/place/Castelo/@38.7,-9.2,13z/data=!4m6!3m5!8m2!3d38.7139!4d-9.1334!16s',
    'https://www.google.com/maps/search/?api=1&query=38.7139%2C-9.1334',
    'https://www.google.com/maps/search/38.7139,+-9.1334?entry=tts',
    'maps.google.com/?q=38.7139,-9.1334',
    'Dropped pin\nhttps://maps.apple.com/?ll=38.7139,-9.1334&q=100%',
    'https://maps.apple.com/place?coordinate=38.7139,-9.1334&name=Castle',
    'https://www.openstreetmap.org/#map=17/38.7139/-9.1334',
    'https://www.openstreetmap.org/?mlat=38.7139&mlon=-9.1334#map=12/38.7/-9.2',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual(createExpectedResult(38.7139, -9.1334));
  });

  it('keeps the sign of an angle of less than one degree', () => {
    expect(parseCoordinates(`51°30', -0°30'`)).toEqual(createExpectedResult(51.5, -0.5));
  });

  it.each(['38, -9', '38.0 -9.0', '38N 9W'])('reads the whole degrees in %j', (text) => {
    expect(parseCoordinates(text)).toEqual(createExpectedResult(38, -9));
  });

  it('reads any point in decimal degrees', () => {
    const separatorArbitrary = fc.constantFrom(',', ', ', ' ', '; ', '\t');
    fc.assert(
      fc.property(pointArbitrary, separatorArbitrary, fc.constantFrom('.', ','), (point, separator, decimalMark) => {
        const text = [point.lat, point.lng]
          .map((degrees) => degrees.toFixed(6).replace('.', decimalMark))
          .join(separator);
        expect(parseCoordinates(text)).toEqual({ kind: 'point', point });
      }),
    );
  });

  it('reads any point in degrees, minutes and seconds', () => {
    fc.assert(
      fc.property(pointArbitrary, ({ lat, lng }) => {
        const text = `${formatSexagesimal(lat, 'NS')} ${formatSexagesimal(lng, 'EW')}`;
        expect(parseCoordinates(text)).toEqual(createExpectedResult(lat, lng));
      }),
    );
  });

  it.each([
    ['139.69, 35.68', 'Latitude must be between'],
    ['38.7, 190.5', 'Longitude must be between'],
    ['geo:95,10', 'Latitude must be between'],
    ['89.5, 10.5', 'too close to the pole'],
    [`38°61'N 9°8'W`, 'below 60'],
    ['38,7,9', 'where the latitude ends'],
    ['38.7 N, 9.1 S', 'E or W for the longitude'],
    ['38.7 N, 9.1', 'E or W for the longitude'],
    ['-38.7 N, 9.1 W', 'minus sign'],
    ['38,7° N, 9,1° O', 'east or west'],
    ['https://maps.app.goo.gl/AbCdEf', 'no coordinates'],
    ['https://maps.google.com/?q=12,14+High+Street', 'no coordinates'],
    ['https://maps.google.com/?q=12,14%20High%20Street', 'no coordinates'],
    ['geo:0,0?q=Lisbon', 'no coordinates'],
  ])('names what is wrong with %j', (text, cause) => {
    expect(parseCoordinates(text)).toEqual({ kind: 'invalid', message: expect.stringContaining(cause) });
  });

  it.each([
    '',
    'Lisbon',
    'Route 66',
    '10 Downing',
    '38.7139',
    '38,7139',
    '24/7',
    '7-11',
    '10 W 42',
    '1100-129',
    '114 55',
    '21 34 56 78',
    'St.Gallen/Rorschach',
  ])('treats %j as search text', (text) => {
    expect(parseCoordinates(text)).toEqual({ kind: 'none' });
  });

  it('treats a megabyte of digits as search text', () => {
    expect(parseCoordinates('1, '.repeat(350_000))).toEqual({ kind: 'none' });
  });
});
