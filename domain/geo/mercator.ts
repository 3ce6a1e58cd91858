import { type LatLng, wrapLongitude } from './point';

/** Web Mercator coordinates: (0, 0) is the north-west corner of the world and (1, 1) the south-east corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectPoint({ lat, lng }: LatLng): WorldPoint {
  const y = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

export function unprojectPoint({ x, y }: WorldPoint): LatLng {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: wrapLongitude((x - 0.5) * 360),
  };
}
