import { escape as escapeHtml } from 'lodash-es';
import type { ExportedPlace } from './exported-place';
import { buildXmlDocument, formatDegrees } from './xml';

/** Viewers render a KML description as HTML, so it needs HTML escaping in addition to the builder's XML escaping. */
function convertToHtml(text: string): string {
  return escapeHtml(text).replace(/\n/g, '<br>');
}

export function buildKml(name: string, places: ExportedPlace[]): string {
  return buildXmlDocument({
    kml: {
      '@xmlns': 'http://www.opengis.net/kml/2.2',
      Document: {
        name,
        Placemark: places.map((place) => ({
          name: place.title,
          description: convertToHtml(place.story),
          ExtendedData: { Data: { '@name': 'category', value: place.category } },
          Point: { coordinates: `${formatDegrees(place.lng)},${formatDegrees(place.lat)}` },
        })),
      },
    },
  });
}
