import { mapValues } from 'lodash-es';
import { getCameraBounds } from './geo/camera';
import { encodeGeohash, type LatLng } from './geo/point';
import { getQuadkey, listQuadkeys } from './geo/tiles';
import { LEAF_BUCKET_LEVEL } from './map/cells';
import { listPlaceSearchTexts, type Place } from './schemas/place';
import { buildSearchTerms, type SearchTerms } from './search/terms';
import { foldText } from './text/fold';

/** Tile widths at the equator: 626 km, 78 km, 9.8 km and 38 m. */
export const TILE_KEY_LEVELS = { country: 6, region: 9, town: 12, bucket: LEAF_BUCKET_LEVEL } as const;
export type TileKeyName = keyof typeof TILE_KEY_LEVELS;

/** A place with this many saves has `isPopular: true`, which lets a search ask for well-known places first. */
export const POPULAR_SAVE_COUNT = 3;

/** Fields of a place document that exist only to be queried. The server derives all of them from the content. */
export interface PlaceIndexFields {
  titleFolded: string;
  geohash: string;
  tileKeys: Record<TileKeyName, string>;
  searchTerms: SearchTerms;
}

export function derivePlaceIndexFields(
  place: Pick<Place, 'title' | 'city' | 'area' | 'lat' | 'lng'>,
): PlaceIndexFields {
  return {
    titleFolded: foldText(place.title),
    geohash: encodeGeohash(place),
    tileKeys: mapValues(TILE_KEY_LEVELS, (level) => getQuadkey(place, level)),
    searchTerms: buildSearchTerms(listPlaceSearchTexts(place)),
  };
}

/** A square just under one tile wide touches at most four tiles. */
const SQUARE_SIZE = { width: 255, height: 255 };

/** Lists the tiles of size `name` nearest to `center`. */
export function listTilesAround(center: LatLng, name: TileKeyName): string[] {
  const level = TILE_KEY_LEVELS[name];
  return listQuadkeys(getCameraBounds({ ...center, zoom: level }, SQUARE_SIZE), level);
}
