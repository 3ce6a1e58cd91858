import type { Feature, Geometry } from 'geojson';
import type { TileLayerName } from '../tile-schema';

/** Features of one tile layer in an inclusive zoom range. They are loaded when a tile first needs them. */
export interface TileSource {
  layerName: TileLayerName;
  minZoom: number;
  maxZoom?: number;
  loadFeatures(): Feature[];
}

export function createFeature(geometry: Geometry, properties: Feature['properties'] = {}): Feature {
  return { type: 'Feature', geometry, properties };
}
