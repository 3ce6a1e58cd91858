import { buildAllCells } from '@domain/map/cells';
import type { Place } from '@domain/schemas/place';
import { compact } from 'lodash-es';
import { getPath } from '../lib/collections';
import { runOperations } from '../lib/paging';
import { createCellDocument } from '../map/cell-document';
import { clearPlaceTasks, derivePlaceMarker, type PlaceMarker } from '../places/place-marker';
import { derivePlace, getPlaceServerFields, type PlaceInputs } from '../places/place-state';
import { markSavesChanged } from '../saves/mark-saves-changed';
import type { Author } from '../users/user-state';
import { rebuildCases } from './rebuild-cases';
import type { MediaStates } from './rebuild-media';
import { rebuildNotes } from './rebuild-notes';
import { rebuildSaves } from './rebuild-saves';
import type { RebuildState } from './rebuild-state';
import { findServerData, loadCollection } from './stored-documents';

/** Rebuilds each place after the cases, notes and saves that it summarizes. Returns the markers of all places. */
export async function rebuildPlaces(
  state: RebuildState,
  authors: Map<string, Author>,
  mediaStates: MediaStates,
): Promise<PlaceMarker[]> {
  const { context, writer } = state;
  const autoHiddenPlaceIds = await rebuildCases(state);
  const visitSummaries = await rebuildNotes(state, authors);
  const { savedPlaceIds, saveMarkersByPlace } = await rebuildSaves(state);
  const storedMarkers = await loadCollection(context, 'placeMarkers');

  const places = new Map<string, Place>();
  const markers = new Map<string, PlaceMarker>();
  for (const [id, storedPlace] of state.places) {
    const inputs: PlaceInputs = {
      owner: authors.get(storedPlace.ownerId) ?? null,
      decision: state.findDecision({ targetType: 'place', targetId: id }),
      isAutoHidden: autoHiddenPlaceIds.has(id),
      media: mediaStates[getPath('places', id)],
    };
    const saveCount = saveMarkersByPlace.get(id)?.length ?? 0;
    const place = derivePlace({ ...storedPlace, saveCount, visitSummary: visitSummaries.get(id) ?? null }, inputs);
    places.set(id, place);
    markers.set(id, derivePlaceMarker(place, inputs, findServerData(storedMarkers, getPath('placeMarkers', id))));
  }

  // Markers are written first, so that the triggers of the place writes find nothing left to do.
  await writer.replaceDocuments(
    storedMarkers,
    [...markers].map(([id, marker]) => [getPath('placeMarkers', id), clearPlaceTasks(marker)]),
  );
  await writer.updateFields(state.storedPlaces, places, getPlaceServerFields);
  const changedPlaceIds = [...savedPlaceIds].filter((id) => markers.get(id)?.pendingTasks.includes('saves'));
  await runOperations(changedPlaceIds.map((id) => () => markSavesChanged(context, id)));
  return [...markers.values()];
}

export async function rebuildMapCells({ context, writer }: RebuildState, placeMarkers: PlaceMarker[]): Promise<void> {
  const cells = buildAllCells(compact(placeMarkers.map((marker) => marker.pin)));
  await writer.replaceDocuments(
    await loadCollection(context, 'mapCells'),
    [...cells].map(([cellId, cell]) => [getPath('mapCells', cellId), createCellDocument(cell)]),
  );
}
