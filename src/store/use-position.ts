import { readPositionSilently, requestPosition } from '@/services/device/location';
import type { LatLng } from '@domain/geo/point';
import { create } from 'zustand';

/** The device's latest known position. It is never stored. */
export const usePosition = create<{ position: LatLng | null }>(() => ({ position: null }));

/** Asks for permission when needed. Rejects with a `Failure` when it is denied or no fix arrives. */
export async function locateDevice(): Promise<LatLng> {
  const position = await requestPosition();
  usePosition.setState({ position });
  return position;
}

export async function refreshPosition(): Promise<void> {
  usePosition.setState({ position: await readPositionSilently() });
}
