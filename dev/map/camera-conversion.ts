import type { MapPadding } from '@/services/contracts/map-view';
import type { Camera } from '@domain/geo/camera';
import { projectPoint, unprojectPoint } from '@domain/geo/mercator';
import type { LatLng } from '@domain/geo/point';
import { round } from 'lodash-es';

/** MapLibre's view: `center` is the center of the whole container, and `zoom` counts 512 px tiles. */
export interface MapLibreCamera {
  center: LatLng;
  zoom: number;
}

/** Google's zoom level minus MapLibre's at the same scale. */
export const ZOOM_OFFSET = 1;

const MAPLIBRE_TILE_SIZE = 512;
/** Rounding removes the floating-point error of a round trip through the projection. */
const DECIMAL_PLACES = 8;

function shiftSouth(point: LatLng, pixels: number, mapLibreZoom: number): LatLng {
  const { x, y } = projectPoint(point);
  return unprojectPoint({ x, y: y + pixels / (MAPLIBRE_TILE_SIZE * 2 ** mapLibreZoom) });
}

export function toMapLibreCamera(camera: Camera, padding: MapPadding): MapLibreCamera {
  const zoom = camera.zoom - ZOOM_OFFSET;
  return { center: shiftSouth(camera, (padding.bottom - padding.top) / 2, zoom), zoom };
}

export function fromMapLibreCamera({ center, zoom }: MapLibreCamera, padding: MapPadding): Camera {
  const { lat, lng } = shiftSouth(center, (padding.top - padding.bottom) / 2, zoom);
  return {
    lat: round(lat, DECIMAL_PLACES),
    lng: round(lng, DECIMAL_PLACES),
    zoom: round(zoom + ZOOM_OFFSET, DECIMAL_PLACES),
  };
}
