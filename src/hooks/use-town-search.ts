import { getTownIndex } from '@/services/towns';
import type { LatLng } from '@domain/geo/point';
import type { Town } from '@domain/towns/town';
import { useDeferredValue, useMemo } from 'react';

/** Deferred, so that a typed key is drawn before the town file is loaded or searched. */
export function useTownSearch(text: string, near: LatLng | null, maxCount: number): Town[] {
  const query = useDeferredValue(text, '');
  return useMemo(() => (query ? getTownIndex().searchTowns(query, near, maxCount) : []), [query, near, maxCount]);
}
