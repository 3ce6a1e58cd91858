import type { MapViewProps } from '@/services/contracts/map-view';
import { type LatLng, wrapLongitude } from '@domain/geo/point';
import type { Feature } from 'geojson';
import type { StyleSpecification } from 'maplibre-gl';
import { BASE_SOURCE_ID, createBaseLayers } from './base-layers';
import type { MapPalette } from './map-palettes';
import { MAX_TILE_ZOOM } from './tile-schema';

const PATH_SOURCE_ID = 'path';

/** Color transitions are off, because every animated frame is expensive under software WebGL. */
export const EMPTY_STYLE: StyleSpecification = { version: 8, transition: { duration: 0 }, sources: {}, layers: [] };

/** Longitudes are kept within 180° of the first point, so a path across the antimeridian takes the short way. */
function createPathFeatures(points: LatLng[]): Feature[] {
  if (points.length < 2) return [];
  const firstLng = points[0].lng;
  const coordinates = points.map(({ lat, lng }) => [firstLng + wrapLongitude(lng - firstLng), lat]);
  return [{ type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } }];
}

export function createMapStyle(
  devServerOrigin: string,
  palette: MapPalette,
  path: MapViewProps['path'],
): StyleSpecification {
  return {
    ...EMPTY_STYLE,
    sources: {
      [BASE_SOURCE_ID]: {
        type: 'vector',
        tiles: [`${devServerOrigin}/base-map/{z}/{x}/{y}.mvt`],
        maxzoom: MAX_TILE_ZOOM,
      },
      [PATH_SOURCE_ID]: {
        type: 'geojson',
        data: { type: 'FeatureCollection', features: createPathFeatures(path?.points ?? []) },
      },
    },
    layers: [
      ...createBaseLayers(palette),
      {
        id: 'path',
        type: 'line',
        source: PATH_SOURCE_ID,
        layout: { 'line-join': 'round' },
        paint: { 'line-color': path?.color ?? 'transparent', 'line-width': 3, 'line-dasharray': [2, 1.5] },
      },
    ],
  };
}
