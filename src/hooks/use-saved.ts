import { showInfo } from '@/lib/toast';
import {
  arrangeCollections,
  listSavesOfPlace,
  type PlaceReference,
  putSavedPlace,
  selectCollectionSaves,
  unsavePlace,
} from '@/store/actions/saved';
import type { Collection, SavedPlace } from '@domain/schemas/saved';
import { useDeferredValue, useMemo, useSyncExternalStore } from 'react';
import { useAccountAction } from './use-account-action';
import { useRecords } from './use-records';
import { useScope } from './use-scope';

export function useCollections(): Collection[] {
  const { userId, collections } = useScope();
  const records = useRecords(collections);
  return useMemo(() => arrangeCollections(userId, records), [userId, records]);
}

/** Deferred, so that a tap on a save button is drawn before any list of saves is recomputed. */
export function useAllSaves(): SavedPlace[] {
  return useDeferredValue(useRecords(useScope().savedPlaces));
}

export function useCollectionSaves(collectionId: string): SavedPlace[] {
  const saves = useAllSaves();
  return useMemo(() => selectCollectionSaves(saves, collectionId), [saves, collectionId]);
}

/** Unsaving removes the place from `collectionId`, or from every collection when it is not given. */
export function useSaveToggle(place: PlaceReference, collectionId?: string): { isSaved: boolean; toggleSaved(): void } {
  const scope = useScope();
  const runAccountAction = useAccountAction();
  const isSaved = useSyncExternalStore(scope.savedPlaces.subscribe, () => listSavesOfPlace(scope, place.id).length > 0);
  // Deleting a collection changes `isSaved` too.
  useRecords(scope.collections);

  function toggleSaved(): void {
    const saves = listSavesOfPlace(scope, place.id).filter(
      (saved) => !collectionId || saved.collectionId === collectionId,
    );
    if (saves.length === 0) return runAccountAction({ kind: 'save', place: { id: place.id, title: place.title } });
    for (const saved of saves) unsavePlace(scope, place, saved.collectionId);
    const undo = { label: 'Undo', onPress: () => saves.forEach((saved) => putSavedPlace(scope, saved, place.title)) };
    // The rules refuse a new save of an unavailable place.
    showInfo('Removed from saved', scope.caches.places.get(place.id) === null ? undefined : undo);
  }

  return { isSaved, toggleSaved };
}
