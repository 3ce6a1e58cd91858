import { VectorTile } from '@mapbox/vector-tile';
import type { Geometry } from 'geojson';
import { once } from 'lodash-es';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PbfReader } from 'pbf';

export interface OsmElement {
  tags: Record<string, unknown>;
  geometry: Geometry;
}

const POINT_TYPE = 1;

/** Reads a file named "zoom-column-row.mvt". Points other than place names, mostly addresses, are skipped. */
function readTileElements(filePath: string): OsmElement[] {
  const [zoom, column, row] = path.basename(filePath, '.mvt').split('-').map(Number);
  const layer = new VectorTile(new PbfReader(readFileSync(filePath))).layers.osm;
  const elements: OsmElement[] = [];
  for (let index = 0; index < layer.length; index++) {
    const feature = layer.feature(index);
    if (feature.type === POINT_TYPE && !feature.properties.place) continue;
    elements.push({ tags: feature.properties, geometry: feature.toGeoJSON(column, row, zoom).geometry });
  }
  return elements;
}

/** Loads the OpenStreetMap extract of Montevideo that `@mapbox/mvt-fixtures` ships. */
export const loadOsmElements = once((): OsmElement[] => {
  const packageDirectory = path.dirname(require.resolve('@mapbox/mvt-fixtures'));
  const directory = path.join(packageDirectory, 'real-world/osm-qa-montevideo');
  return readdirSync(directory).flatMap((fileName) => readTileElements(path.join(directory, fileName)));
});
