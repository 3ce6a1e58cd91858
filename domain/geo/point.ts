import { geohashForLocation } from 'geofire-common';

export interface LatLng {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceMeters(from: LatLng, to: LatLng): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine = latTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngTerm;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial bearing in degrees clockwise from north, in [0, 360). */
export function getBearingDegrees(from: LatLng, to: LatLng): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Wraps `lng` into [-180, 180]. Values already in range are returned unchanged. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function encodeGeohash(point: LatLng): string {
  return geohashForLocation([point.lat, point.lng]);
}

export function pickLatLng({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}
