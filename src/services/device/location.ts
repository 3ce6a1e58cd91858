import type { LatLng } from '@domain/geo/point';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Failure } from '../failure';

const FIX_TIMEOUT_MS = 15_000;
const UPDATE_DISTANCE_METERS = 15;

function toLatLng({ coords }: Location.LocationObject): LatLng {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Asks for permission when needed. High accuracy selects GPS, which works without a data connection. */
export async function requestPosition(): Promise<LatLng> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) throw new Failure('location_denied');
  try {
    const fix = Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return toLatLng(await pTimeout(fix, { milliseconds: FIX_TIMEOUT_MS }));
  } catch (cause) {
    throw new Failure('location_unavailable', { cause });
  }
}

/**
 * Reports the position as the device moves, and shows no system prompt. Resolves to null without permission.
 * The system pauses the updates while the app is in the background.
 */
export async function watchPosition(
  onChange: (position: LatLng) => void,
): Promise<Location.LocationSubscription | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  const options = {
    accuracy: Location.Accuracy.High,
    distanceInterval: UPDATE_DISTANCE_METERS,
    mayShowUserSettingsDialog: false,
  };
  return Location.watchPositionAsync(options, (location) => onChange(toLatLng(location)));
}
