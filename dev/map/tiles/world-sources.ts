import type { Feature, MultiPolygon, Position } from 'geojson';
import { memoize } from 'lodash-es';
import { readFileSync } from 'node:fs';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { createFeature, type TileSource } from './tile-source';

type AtlasScale = '50m' | '10m';
type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

const DETAILED_ATLAS_ZOOM = 5;

const WORLD_RING = [
  [-180, -90],
  [180, -90],
  [180, 90],
  [-180, 90],
  [-180, -90],
];

const loadAtlas = memoize((scale: AtlasScale): Atlas =>
  JSON.parse(readFileSync(require.resolve(`world-atlas/countries-${scale}.json`), 'utf8')),
);

/** The atlas is spherical. On a plane, a line that crosses the antimeridian must continue past ±180. */
function unwrapLongitudes(line: Position[]): Position[] {
  let previousLng = line[0][0];
  return line.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

/** Antarctica's ring circles the globe, so it is closed through the south pole. */
function unwrapRing(ring: Position[]): Position[] {
  const line = unwrapLongitudes(ring);
  const [firstLng] = line[0];
  const [lastLng] = line[line.length - 1];
  return firstLng === lastLng ? line : [...line, [lastLng, -90], [firstLng, -90], line[0]];
}

function loadLand(scale: AtlasScale): Feature[] {
  const atlas = loadAtlas(scale);
  const land = feature(atlas, atlas.objects.land).features[0].geometry as MultiPolygon;
  return land.coordinates.map((rings) => createFeature({ type: 'Polygon', coordinates: rings.map(unwrapRing) }));
}

function loadBorders(scale: AtlasScale): Feature[] {
  const atlas = loadAtlas(scale);
  const borders = mesh(atlas, atlas.objects.countries, (left, right) => left !== right);
  return borders.coordinates.map((line) => createFeature({ type: 'LineString', coordinates: unwrapLongitudes(line) }));
}

/** Land and borders from Natural Earth. */
export const WORLD_SOURCES: TileSource[] = [
  {
    layerName: 'ocean',
    minZoom: 0,
    loadFeatures: () => [createFeature({ type: 'Polygon', coordinates: [WORLD_RING] })],
  },
  { layerName: 'land', minZoom: 0, maxZoom: DETAILED_ATLAS_ZOOM - 1, loadFeatures: () => loadLand('50m') },
  { layerName: 'land', minZoom: DETAILED_ATLAS_ZOOM, loadFeatures: () => loadLand('10m') },
  { layerName: 'borders', minZoom: 0, maxZoom: DETAILED_ATLAS_ZOOM - 1, loadFeatures: () => loadBorders('50m') },
  { layerName: 'borders', minZoom: DETAILED_ATLAS_ZOOM, loadFeatures: () => loadBorders('10m') },
];
