/** The contract between the tile server and the map style. Zoom levels here are MapLibre's (512 px tiles). */

/** MapLibre scales tiles of this level for closer views. */
export const MAX_TILE_ZOOM = 14;

export type TileLayerName =
  | 'ocean'
  | 'land'
  | 'borders'
  | 'towns'
  | 'districts'
  | 'water'
  | 'streams'
  | 'parks'
  | 'beaches'
  | 'highways'
  | 'avenues'
  | 'streets'
  | 'paths';
