import { formatDistance, getUnitSystem, type UnitSystem } from '@/lib/format';
import { usePosition } from '@/store/use-position';
import { getDistanceMeters, type LatLng } from '@domain/geo/point';
import { useLocales } from 'expo-localization';

export function useUnitSystem(): UnitSystem {
  return getUnitSystem(useLocales()[0].regionCode);
}

/** Formats the distance to `target` from `origin`, which defaults to the device. Null when neither is known. */
export function useDistanceLabel(target: LatLng, origin?: LatLng): string | null {
  const from = usePosition((state) => origin ?? state.position);
  const units = useUnitSystem();
  return from && formatDistance(getDistanceMeters(from, target), units);
}
