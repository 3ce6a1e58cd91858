import type { Feature, Geometry, Position } from 'geojson';
import { once } from 'lodash-es';
import { loadOsmElements } from './osm-extract';
import { createShorePolygons } from './shoreline';
import { createFeature, type TileSource } from './tile-source';

/** Accepted values by OpenStreetMap tag key. An element matches when any of its tags is accepted. */
type TagFilter = Record<string, string[]>;

function createLoader(geometryType: 'Point' | 'LineString' | 'Polygon', filter: TagFilter): () => Feature[] {
  return () =>
    loadOsmElements()
      .filter(({ geometry }) => geometry.type.endsWith(geometryType))
      .filter(({ tags }) => Object.entries(filter).some(([key, values]) => values.includes(String(tags[key]))))
      .map(({ geometry, tags }) => createFeature(geometry, tags.name ? { name: tags.name } : {}));
}

function listLines(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : [];
}

/** The Río de la Plata is mapped as a river, so its shore ways carry only the note "don't tag as coastline". */
const loadShore = once(() => {
  const shoreWays = loadOsmElements().filter(({ tags }) => String(tags.note).includes('coastline'));
  return createShorePolygons(shoreWays.flatMap(({ geometry }) => listLines(geometry)));
});

export const MONTEVIDEO_SOURCES: TileSource[] = [
  { layerName: 'land', minZoom: 7, loadFeatures: () => [createFeature(loadShore().land)] },
  { layerName: 'water', minZoom: 7, loadFeatures: () => [createFeature(loadShore().sea)] },
  { layerName: 'water', minZoom: 10, loadFeatures: createLoader('Polygon', { natural: ['water'] }) },
  { layerName: 'streams', minZoom: 11, loadFeatures: createLoader('LineString', { waterway: ['river', 'stream'] }) },
  { layerName: 'beaches', minZoom: 10, loadFeatures: createLoader('Polygon', { natural: ['beach', 'sand'] }) },
  {
    layerName: 'parks',
    minZoom: 10,
    loadFeatures: createLoader('Polygon', {
      leisure: ['park', 'garden', 'golf_course', 'pitch'],
      landuse: ['grass', 'recreation_ground', 'forest', 'meadow', 'cemetery'],
    }),
  },
  { layerName: 'highways', minZoom: 9, loadFeatures: createLoader('LineString', { highway: ['trunk', 'primary'] }) },
  {
    layerName: 'avenues',
    minZoom: 10,
    loadFeatures: createLoader('LineString', { highway: ['secondary', 'tertiary', 'trunk_link', 'primary_link'] }),
  },
  {
    layerName: 'streets',
    minZoom: 11,
    loadFeatures: createLoader('LineString', {
      highway: ['residential', 'unclassified', 'living_street', 'pedestrian', 'secondary_link', 'tertiary_link'],
    }),
  },
  {
    layerName: 'paths',
    minZoom: 14,
    loadFeatures: createLoader('LineString', { highway: ['service', 'footway', 'path', 'track', 'steps', 'cycleway'] }),
  },
  { layerName: 'districts', minZoom: 11, loadFeatures: createLoader('Point', { place: ['suburb'] }) },
];
