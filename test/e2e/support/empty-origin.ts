import { getDistanceMeters, type LatLng } from '@domain/geo/point';
import { random, round } from 'lodash-es';
import { firestore } from './database';

/** More than any list or map view of a test reaches. */
const MIN_DISTANCE_METERS = 50_000;

/** Returns a random point in the South Pacific that is far from the places of earlier tests. */
export async function findEmptyOrigin(): Promise<LatLng> {
  const origin = { lat: round(random(-60, -35, true), 4), lng: round(random(-165, -90, true), 4) };
  const { docs } = await firestore.collection('places').select('lat', 'lng').get();
  const isEmpty = docs.every((place) => getDistanceMeters(origin, place.data() as LatLng) > MIN_DISTANCE_METERS);
  return isEmpty ? origin : findEmptyOrigin();
}
