import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import fc from 'fast-check';
import { unescape as unescapeHtml } from 'lodash-es';
import { pointArbitrary } from '../../test/support/geo-arbitraries';
import { CATEGORIES } from '../schemas/place';
import { normalizeLine, normalizeParagraphs } from '../text/normalize';
import { exportCollection, getExportFileName } from './export-collection';
import type { ExportedPlace } from './exported-place';

fc.configureGlobal({ seed: 1 });

const PLACE: ExportedPlace = {
  title: 'Tom & "Jerry" <3',
  story: 'A <b>quiet</b> yard.\nRing twice.',
  category: 'corner',
  lat: 38.7139,
  lng: -9.1334,
};

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom('&', '<', '>', '"', "'", '&amp;', '&#10;', ']]>', '<!--', '<br>', '$&', ' ', '\n'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});
const contentArbitrary = fc.record({
  title: textArbitrary.map(normalizeLine).filter(Boolean),
  story: textArbitrary.map(normalizeParagraphs).filter(Boolean),
  category: fc.constantFrom(...CATEGORIES),
});
const placesArbitrary = fc.array(
  fc.tuple(contentArbitrary, pointArbitrary).map(([content, point]) => ({ ...content, ...point })),
);

function parseXml(xml: string) {
  return new DOMParser({ onError: onErrorStopParsing }).parseFromString(xml, 'text/xml');
}

function readPlaces({ features }) {
  return features.map(({ properties, geometry }) => ({
    title: properties.name,
    story: properties.desc ?? properties.description,
    category: properties.type ?? properties.category,
    lat: geometry.coordinates[1],
    lng: geometry.coordinates[0],
  }));
}

function renderHtml(html: string) {
  return unescapeHtml(html.replace(/<br>/g, '\n').replace(/<[^>]*>/g, ''));
}

const READERS = {
  gpx: (text: string) => readPlaces(gpx(parseXml(text))),
  kml: (text: string) => readPlaces(kml(parseXml(text))).map((place) => ({ ...place, story: renderHtml(place.story) })),
  geojson: (text: string) => readPlaces(JSON.parse(text)),
};

describe.each(['gpx', 'kml', 'geojson'] as const)('exportCollection as %s', (format) => {
  it('keeps markup as text', () => {
    expect(READERS[format](exportCollection(format, 'Lisbon', [PLACE]))).toEqual([PLACE]);
  });

  it('round-trips any list of places', () => {
    fc.assert(
      fc.property(textArbitrary, placesArbitrary, (name, places) => {
        expect(READERS[format](exportCollection(format, name, places))).toEqual(places);
      }),
    );
  });
});

describe.each(['gpx', 'kml'] as const)('the XML of %s', (format) => {
  it('has the collection name', () => {
    const document = parseXml(exportCollection(format, 'Bars & <more>', []));
    expect(document.getElementsByTagName('name')[0].textContent).toBe('Bars & <more>');
  });

  it('omits characters that XML forbids', () => {
    expect(exportCollection(format, 'a\0\uFFFF\uD83Cb', [])).toContain('<name>ab</name>');
  });

  it('writes a small coordinate without an exponent', () => {
    expect(exportCollection(format, 'Greenwich', [{ ...PLACE, lng: 1e-7 }])).toContain('0.0000001');
  });
});

describe('getExportFileName', () => {
  it.each([
    ['Want to go', 'Want to go.gpx'],
    ['Łódź 東京', 'Łódź 東京.gpx'],
    ['Lisbon/Porto: day #1?', 'Lisbon Porto day 1.gpx'],
    ['../trips', 'trips.gpx'],
    ['Someday...', 'Someday.gpx'],
    ['***', 'Collection.gpx'],
    ['', 'Collection.gpx'],
    ['con?', 'Collection.gpx'],
  ])('maps %j to %j', (name, expected) => {
    expect(getExportFileName('gpx', name)).toBe(expected);
  });

  it('fits in 255 bytes', () => {
    expect(Buffer.byteLength(getExportFileName('geojson', '🌲'.repeat(500)))).toBeLessThanOrEqual(255);
  });

  it('has no reserved characters for any name', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary-ascii' }), (name) => {
        expect(getExportFileName('kml', name)).toMatch(/^(?![. ])[^\p{Cc}/\\:*?"<>|#%]+\.kml$/u);
      }),
    );
  });
});
