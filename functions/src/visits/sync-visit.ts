import { getNotesPath, joinIds } from '@domain/documents';
import { visitSchema } from '@domain/schemas/visit';
import type { Query } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getReference, getServerData, parseDocument, readDocuments, splitIds } from '../lib/collections';
import { forEachDocument } from '../lib/paging';
import { reconcileDocuments } from '../lib/reconcile';
import type { WritePlan } from '../lib/write-plan';
import { reconcileCase } from '../moderation/reconcile-case';
import { getTargetKey } from '../moderation/target';
import type { PlaceMarker } from '../places/place-marker';
import { parsePlace } from '../places/place-state';
import { getActivityEntryPath } from '../social/activity';
import { readAuthor } from '../users/read-user';
import { deriveNoteDocuments, deriveVisitSummary, getNotePath, type NoteMarker, type StoredNote } from './note-state';

async function planNote(context: Context, plan: WritePlan, visitId: string): Promise<void> {
  const { firestore } = context;
  const [authorId, placeId] = splitIds(visitId);
  const [visitSnapshot, markerSnapshot, counterSnapshot, placeMarkerSnapshot, decisionSnapshot] = await readDocuments(
    context,
    ['visits', visitId],
    ['noteMarkers', visitId],
    ['noteCounters', placeId],
    ['placeMarkers', placeId],
    ['moderationDecisions', getTargetKey({ targetType: 'note', targetId: visitId })],
  );
  const previous = getServerData<NoteMarker>(markerSnapshot);
  const place = getServerData<PlaceMarker>(placeMarkerSnapshot);
  const placeOwnerId = place?.ownerId ?? previous?.placeOwnerId;
  // The place is purged, or its first trigger has yet to run and will then process its visits.
  if (!placeOwnerId) return;

  const [noteSnapshot, activitySnapshot, blockSnapshot] = await firestore.getAll(
    firestore.doc(getNotePath(placeId, authorId)),
    firestore.doc(getActivityEntryPath(placeOwnerId, 'visit', visitId)),
    getReference(context, 'blocks', joinIds(placeOwnerId, authorId)),
  );
  const lastSequence: number = counterSnapshot.get('lastSequence') ?? 0;
  const { marker, note, activity } = deriveNoteDocuments({
    visit: parseDocument(visitSchema, visitSnapshot),
    place,
    author: await readAuthor(context, authorId),
    isAuthorBlocked: blockSnapshot.exists,
    decision: getServerData(decisionSnapshot),
    previous,
    lastSequence,
  });
  plan.replaceDocument(markerSnapshot, marker);
  plan.replaceDocument(noteSnapshot, note);
  plan.replaceDocument(activitySnapshot, activity);
  if (marker && marker.sequence > lastSequence)
    plan.replaceDocument(counterSnapshot, { lastSequence: marker.sequence });
}

async function planVisitSummary(context: Context, plan: WritePlan, placeId: string): Promise<void> {
  const placeSnapshot = await getReference(context, 'places', placeId).get();
  if (!parsePlace(placeSnapshot)) return;
  const notes = await context.firestore.collection(getNotesPath(placeId)).orderBy('sequence', 'desc').limit(1).get();
  const latestNote = notes.docs.at(0)?.data() as StoredNote | undefined;
  plan.updateFields(placeSnapshot, { visitSummary: deriveVisitSummary(latestNote) });
}

/** Updates the public note of a visit, the activity entry, the place's `visitSummary` and the moderation case. */
export async function syncVisit(context: Context, visitId: string): Promise<void> {
  const [, placeId] = splitIds(visitId);
  await reconcileDocuments(context, (plan) => planNote(context, plan, visitId));
  await reconcileDocuments(context, (plan) => planVisitSummary(context, plan, placeId));
  await reconcileCase(context, { targetType: 'note', targetId: visitId });
}

/** `query` selects visits or note markers, which share their ids. */
export function syncVisits(context: Context, query: Query): Promise<void> {
  return forEachDocument(query.select(), (document) => syncVisit(context, document.id));
}
