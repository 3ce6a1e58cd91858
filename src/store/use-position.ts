import { requestPosition, watchPosition } from '@/services/device/location';
import type { LatLng } from '@domain/geo/point';
import { create } from 'zustand';

interface PositionState {
  position: LatLng | null;
  isTracking: boolean;
}

/** The device's latest known position. It is never stored. */
export const usePosition = create<PositionState>(() => ({ position: null, isTracking: false }));

/** Keeps the position current from now on, if permission is granted. A repeated call does nothing. */
export async function trackPosition(): Promise<void> {
  if (usePosition.getState().isTracking) return;
  usePosition.setState({ isTracking: true });
  const subscription = await watchPosition((position) => usePosition.setState({ position })).catch(() => null);
  usePosition.setState({ isTracking: subscription !== null });
}

/** Asks for permission when needed. Rejects with a `Failure` when it is denied or no fix arrives. */
export async function locateDevice(): Promise<LatLng> {
  const position = await requestPosition();
  usePosition.setState({ position });
  void trackPosition();
  return position;
}
