import { type Bounds, getLongitudeSpan } from './bounds';
import { projectPoint, unprojectPoint } from './mercator';
import type { LatLng } from './point';

/** `zoom` follows Google Maps: the world is 256 × 2^zoom points wide. */
export interface Camera extends LatLng {
  zoom: number;
}

/** In density-independent points. */
export interface ViewportSize {
  width: number;
  height: number;
}

const TILE_SIZE = 256;

export const ZOOM_LEVELS = {
  world: 2,
  country: 5,
  region: 8,
  town: 12,
  district: 14,
  neighbourhood: 15,
  street: 16,
  building: 18,
  max: 20,
} as const;

export function getCameraBounds(camera: Camera, size: ViewportSize): Bounds {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const center = projectPoint(camera);
  const halfWidth = size.width / worldSize / 2;
  const halfHeight = size.height / worldSize / 2;
  const northWest = unprojectPoint({ x: center.x - halfWidth, y: center.y - halfHeight });
  const southEast = unprojectPoint({ x: center.x + halfWidth, y: center.y + halfHeight });
  const spansWorld = halfWidth >= 0.5;
  return {
    west: spansWorld ? -180 : northWest.lng,
    east: spansWorld ? 180 : southEast.lng,
    north: northWest.lat,
    south: southEast.lat,
  };
}

/** Returns the closest camera, up to `maxZoom`, that shows all of `bounds` in `size`. */
export function fitCamera(bounds: Bounds, size: ViewportSize, maxZoom: number): Camera {
  const northWest = projectPoint({ lat: bounds.north, lng: bounds.west });
  const width = getLongitudeSpan(bounds) / 360;
  const height = projectPoint({ lat: bounds.south, lng: bounds.west }).y - northWest.y;
  // A viewport that is not laid out yet has no positive size, which would make the zoom NaN.
  const worldSize = Math.min(Math.max(1, size.width) / width, Math.max(1, size.height) / height);
  const zoom = Math.log2(worldSize / TILE_SIZE);
  const center = unprojectPoint({ x: northWest.x + width / 2, y: northWest.y + height / 2 });
  return { ...center, zoom: Math.max(0, Math.min(zoom, maxZoom)) };
}
