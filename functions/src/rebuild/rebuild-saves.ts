import { joinIds } from '@domain/documents';
import { compact, uniqBy } from 'lodash-es';
import { getPath } from '../lib/collections';
import { deriveSaveMarker, type SaveMarker } from '../saves/save-marker';
import { groupToMap } from './group-to-map';
import type { RebuildState } from './rebuild-state';
import { filterDocuments, loadCollection } from './stored-documents';

export interface RebuiltSaves {
  /** Includes the places that only their owner saved, which have no marker. */
  savedPlaceIds: Set<string>;
  saveMarkersByPlace: Map<string, SaveMarker[]>;
}

function getMarkerPath({ saverId, placeId }: SaveMarker): string {
  return getPath('saveMarkers', joinIds(saverId, placeId));
}

export async function rebuildSaves({ context, writer, places }: RebuildState): Promise<RebuiltSaves> {
  // Saves are loaded first, so that a collection created meanwhile cannot make its saves look orphaned.
  const allSaves = await loadCollection(context, 'savedPlaces');
  const collections = await loadCollection(context, 'collections');
  const hasCollection = (collectionId: string): boolean => collections.has(getPath('collections', collectionId));
  const orphanedSaves = filterDocuments(allSaves, (save) => !hasCollection(save.collectionId));
  await writer.replaceDocuments(orphanedSaves, []);

  const saves = [...allSaves.values()].map(({ data }) => data).filter((save) => hasCollection(save.collectionId));
  const markerOfEachSave = saves.map((save) => deriveSaveMarker(save.ownerId, places.get(save.placeId) ?? null));
  const markers = uniqBy(compact(markerOfEachSave), getMarkerPath);
  await writer.replaceDocuments(
    await loadCollection(context, 'saveMarkers'),
    markers.map((marker) => [getMarkerPath(marker), marker]),
  );
  return {
    savedPlaceIds: new Set(saves.map((save) => save.placeId)),
    saveMarkersByPlace: groupToMap(markers, (marker) => marker.placeId),
  };
}
