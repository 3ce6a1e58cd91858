import type { VisitSummary } from '@domain/schemas/visit';
import { sortBy } from 'lodash-es';
import { getPath } from '../lib/collections';
import { getLiveTitle } from '../places/place-marker';
import { getActivityEntryPath } from '../social/activity';
import type { Author } from '../users/user-state';
import { deriveNoteDocuments, deriveVisitSummary, getNotePath, type StoredNote } from '../visits/note-state';
import type { ExpectedDocuments } from './difference-writer';
import type { RebuildState } from './rebuild-state';
import { filterDocuments, findServerData, loadCollection, loadDocuments } from './stored-documents';

/** Returns the visit summaries by place id. */
export async function rebuildNotes(
  state: RebuildState,
  authors: Map<string, Author>,
): Promise<Map<string, VisitSummary | null>> {
  const { context, writer } = state;
  const storedMarkers = await loadCollection(context, 'noteMarkers');
  const storedCounters = await loadCollection(context, 'noteCounters');
  const counters = new Map([...storedCounters].map(([path, { data }]) => [path, data]));
  const markers: ExpectedDocuments = [];
  const notes: ExpectedDocuments = [];
  const activityEntries: ExpectedDocuments = [];
  const latestNotes = new Map<string, StoredNote>();

  for (const visit of sortBy([...state.visits.values()], 'visitedAt')) {
    const place = state.places.get(visit.placeId);
    if (!place) continue;
    const counterPath = getPath('noteCounters', place.id);
    const markerPath = getPath('noteMarkers', visit.id);
    const lastSequence: number = counters.get(counterPath)?.lastSequence ?? 0;
    const { marker, note, activity } = deriveNoteDocuments({
      visit,
      place: { ownerId: place.ownerId, title: getLiveTitle(place) },
      author: authors.get(visit.ownerId) ?? null,
      isAuthorBlocked: state.isBlocked(place.ownerId, visit.ownerId),
      decision: state.findDecision({ targetType: 'note', targetId: visit.id }),
      previous: findServerData(storedMarkers, markerPath),
      lastSequence,
    });
    markers.push([markerPath, marker]);
    notes.push([getNotePath(place.id, visit.ownerId), note]);
    activityEntries.push([getActivityEntryPath(place.ownerId, 'visit', visit.id), activity]);
    if (marker && marker.sequence > lastSequence) counters.set(counterPath, { lastSequence: marker.sequence });
    if (note && note.sequence > (latestNotes.get(place.id)?.sequence ?? 0)) latestNotes.set(place.id, note);
  }

  await writer.replaceDocuments(storedCounters, [...counters]);
  await writer.replaceDocuments(storedMarkers, markers);
  await writer.replaceDocuments(await loadDocuments(context.firestore.collectionGroup('notes')), notes);
  const storedEntries = filterDocuments(state.storedActivity, ({ type }) => type === 'visit');
  await writer.replaceDocuments(storedEntries, activityEntries);
  return new Map([...latestNotes].map(([placeId, note]) => [placeId, deriveVisitSummary(note)]));
}
