import { listCollectionPlaces } from '@/store/actions/saved';
import type { Place } from '@domain/schemas/place';
import { useEffect, useState } from 'react';
import { useScope } from './use-scope';

/** The available places of a collection, in its order. */
export function useCollectionPlaces(collectionId: string): Place[] {
  const scope = useScope();
  const [places, setPlaces] = useState(() => listCollectionPlaces(scope, collectionId));
  useEffect(() => {
    const refreshPlaces = (): void => setPlaces(listCollectionPlaces(scope, collectionId));
    const unsubscribes = [scope.savedPlaces, scope.caches.places, scope.blocks].map((table) =>
      table.subscribe(refreshPlaces),
    );
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
  }, [scope, collectionId]);
  return places;
}
