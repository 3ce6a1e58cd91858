import { imageSchema, type Place } from '@domain/schemas/place';
import { type DocumentSnapshot, FieldValue } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { getCollection, getReference, getServerData, readDocuments } from '../lib/collections';
import { reconcileDocuments } from '../lib/reconcile';
import type { WritePlan } from '../lib/write-plan';
import type { MediaState } from '../media/media-record';
import { createPlaceMediaSubject } from '../media/media-subjects';
import { planMediaRecords, planMediaReleases } from '../media/plan-media-records';
import { getTargetKey } from '../moderation/target';
import { getActivityEntryPath } from '../social/activity';
import { readAuthor } from '../users/read-user';
import { planCountChanges } from '../users/user-counts';
import {
  computeEditHash,
  derivePlaceMarker,
  deriveRemovedPlaceMarker,
  type PlaceMarker,
  UNCOUNTED,
} from './place-marker';
import { derivePlace, getPlaceServerFields, parsePlace, PLACE_TOMBSTONE, type PlaceInputs } from './place-state';

/** Photos change only together with their place, so they are read only after an edit. */
async function planPlaceMedia(
  context: Context,
  plan: WritePlan,
  place: Place,
  previous: PlaceMarker | null,
): Promise<MediaState> {
  if (previous?.editHash === computeEditHash(place)) return previous.media;
  const photos = await getCollection(context, 'photos').where('placeId', '==', place.id).get();
  const images = photos.docs.map((photo) => imageSchema.parse(photo.data()));
  return planMediaRecords(context, plan, createPlaceMediaSubject(place, images), previous?.media);
}

function planOwnerCounts(context: Context, plan: WritePlan, marker: PlaceMarker, previous: PlaceMarker | null): void {
  const previousCounts = previous?.counted ?? UNCOUNTED;
  planCountChanges(context, plan, marker.ownerId, {
    placeCount: marker.counted.placeCount - previousCounts.placeCount,
    receivedSaveCount: marker.counted.receivedSaveCount - previousCounts.receivedSaveCount,
  });
}

function planStatusActivity(context: Context, plan: WritePlan, place: Place): void {
  const type = place.status === 'hidden' ? 'place_hidden' : 'place_restored';
  const entry = { type, placeId: place.id, placeTitle: place.title, createdAt: FieldValue.serverTimestamp() };
  plan.overwriteDocument(context.firestore.doc(getActivityEntryPath(place.ownerId, type, place.id)), entry);
}

async function planRemovedPlace(
  context: Context,
  plan: WritePlan,
  placeSnapshot: DocumentSnapshot,
  markerSnapshot: DocumentSnapshot,
): Promise<void> {
  // A save that is counted during the purge can add `saveCount` to the tombstone.
  if (placeSnapshot.exists) plan.replaceDocument(placeSnapshot, PLACE_TOMBSTONE);
  const previous = getServerData<PlaceMarker>(markerSnapshot);
  if (!previous) return;
  const marker = deriveRemovedPlaceMarker(previous);
  plan.replaceDocument(markerSnapshot, marker);
  await planMediaReleases(context, plan, placeSnapshot.ref.path, previous.media.urls);
  if (await readAuthor(context, previous.ownerId)) planOwnerCounts(context, plan, marker, previous);
}

async function planPlace(context: Context, plan: WritePlan, placeId: string): Promise<void> {
  const targetKey = getTargetKey({ targetType: 'place', targetId: placeId });
  const [placeSnapshot, markerSnapshot, decisionSnapshot, caseSnapshot] = await readDocuments(
    context,
    ['places', placeId],
    ['placeMarkers', placeId],
    ['moderationDecisions', targetKey],
    ['moderationCases', targetKey],
  );
  const storedPlace = parsePlace(placeSnapshot);
  if (!storedPlace) return planRemovedPlace(context, plan, placeSnapshot, markerSnapshot);

  const previous = getServerData<PlaceMarker>(markerSnapshot);
  const inputs: PlaceInputs = {
    owner: await readAuthor(context, storedPlace.ownerId),
    decision: getServerData(decisionSnapshot),
    isAutoHidden: caseSnapshot.get('isAutoHidden') === true,
    media: await planPlaceMedia(context, plan, storedPlace, previous),
  };
  const place = derivePlace(storedPlace, inputs);
  const marker = derivePlaceMarker(place, inputs, previous);
  plan.updateFields(placeSnapshot, getPlaceServerFields(place));
  plan.replaceDocument(markerSnapshot, marker);
  if (!inputs.owner) return;
  planOwnerCounts(context, plan, marker, previous);
  if (place.status !== storedPlace.status && !inputs.owner.isDeleting) planStatusActivity(context, plan, place);
}

/**
 * Updates the server's fields of a place and its owner's counts, and records the fan-out in the marker.
 * Returns true when it wrote the place document.
 */
export async function reconcilePlace(context: Context, placeId: string): Promise<boolean> {
  const writtenPaths = await reconcileDocuments(context, (plan) => planPlace(context, plan, placeId));
  return writtenPaths.includes(getReference(context, 'places', placeId).path);
}
