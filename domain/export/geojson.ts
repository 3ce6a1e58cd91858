import type { Feature, Point } from 'geojson';
import type { ExportedPlace } from './exported-place';

function createFeature({ title, story, category, lat, lng }: ExportedPlace): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lng, lat] },
    properties: { name: title, description: story, category },
  };
}

export function buildGeoJson(name: string, places: ExportedPlace[]): string {
  return JSON.stringify({ type: 'FeatureCollection', name, features: places.map(createFeature) }, null, 2);
}
