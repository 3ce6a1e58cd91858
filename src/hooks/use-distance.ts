import { formatDistance, getUnitSystem, type UnitSystem } from '@/lib/format';
import { usePosition } from '@/store/use-position';
import { getDistanceMeters, type LatLng } from '@domain/geo/point';
import { useLocales } from 'expo-localization';

export function useUnitSystem(): UnitSystem {
  return getUnitSystem(useLocales()[0].regionCode);
}

/** Formats the distance to `target` from `origin` or the device. Null when it is unknown or over `maxMeters`. */
export function useDistanceLabel(
  target: LatLng,
  { origin, maxMeters = Infinity }: { origin?: LatLng; maxMeters?: number } = {},
): string | null {
  const from = usePosition((state) => origin ?? state.position);
  const units = useUnitSystem();
  const meters = from && getDistanceMeters(from, target);
  return meters === null || meters > maxMeters ? null : formatDistance(meters, units);
}
