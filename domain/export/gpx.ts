import type { ExportedPlace } from './exported-place';
import { buildXmlDocument, formatDegrees } from './xml';

export function buildGpx(name: string, places: ExportedPlace[]): string {
  return buildXmlDocument({
    gpx: {
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      '@version': '1.1',
      '@creator': 'Backlane',
      metadata: { name },
      wpt: places.map((place) => ({
        '@lat': formatDegrees(place.lat),
        '@lon': formatDegrees(place.lng),
        name: place.title,
        desc: place.story,
        type: place.category,
      })),
    },
  });
}
