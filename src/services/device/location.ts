import type { LatLng } from '@domain/geo/point';
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';
import { Failure } from '../failure';

const FIX_TIMEOUT_MS = 15_000;

async function readPosition(options: Location.LocationOptions): Promise<LatLng> {
  try {
    const { coords } = await pTimeout(Location.getCurrentPositionAsync(options), { milliseconds: FIX_TIMEOUT_MS });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (cause) {
    throw new Failure('location_unavailable', { cause });
  }
}

/** Asks for permission when needed. High accuracy selects GPS, which works without a data connection. */
export async function requestPosition(): Promise<LatLng> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== Location.PermissionStatus.GRANTED) throw new Failure('location_denied');
  return readPosition({ accuracy: Location.Accuracy.High });
}

/** Shows no system prompt. Returns null without permission or a fix. */
export async function readPositionSilently(): Promise<LatLng | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (!granted) return null;
  return readPosition({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }).catch(() => null);
}
