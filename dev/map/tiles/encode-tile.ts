import type { Tile } from '@domain/geo/tiles';
import geojsonvt from 'geojson-vt';
import { groupBy, mapValues, memoize } from 'lodash-es';
import { fromGeojsonVt } from 'vt-pbf';
import { MAX_TILE_ZOOM } from '../tile-schema';
import { MONTEVIDEO_SOURCES } from './montevideo-sources';
import type { TileSource } from './tile-source';
import { TOWN_SOURCES } from './town-sources';
import { WORLD_SOURCES } from './world-sources';

const SOURCES = [...WORLD_SOURCES, ...TOWN_SOURCES, ...MONTEVIDEO_SOURCES];

const getTileIndex = memoize((source: TileSource): ReturnType<typeof geojsonvt> =>
  geojsonvt(
    { type: 'FeatureCollection', features: source.loadFeatures() },
    { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0 },
  ),
);

/** Returns the tile in the Mapbox Vector Tile format. The indexes cache the geometry of every tile that they cut. */
export function encodeTile({ level, column, row }: Tile): Buffer {
  const sources = SOURCES.filter(({ minZoom, maxZoom = MAX_TILE_ZOOM }) => level >= minZoom && level <= maxZoom);
  const layers = mapValues(groupBy(sources, 'layerName'), (layerSources) => ({
    features: layerSources.flatMap((source) => getTileIndex(source).getTile(level, column, row)?.features ?? []),
  }));
  // @ts-expect-error @types/vt-pbf declares each layer as a tile index, but the library takes a tile.
  return Buffer.from(fromGeojsonVt(layers, { version: 2 }));
}
