import { getQuadkey } from '@domain/geo/tiles';
import { LEAF_BUCKET_LEVEL } from '@domain/map/cells';
import { createPin, type Pin } from '@domain/map/pin';
import type { Place } from '@domain/schemas/place';
import { compact, isEqual, omit, union } from 'lodash-es';
import { computeHash } from '../lib/hash';
import { addPendingTasks, type TaskQueue } from '../lib/pending-tasks';
import { hasReleasedUrls, type MediaState } from '../media/media-record';
import type { UserCounts } from '../users/user-counts';
import type { PlaceInputs } from './place-state';

export type PlaceTask = 'map' | 'feeds' | 'saves' | 'visits' | 'moderation' | 'mediaRemoval';

/** The last processed state of a place. */
interface PlaceDigest {
  ownerId: string;
  publishedAt: number;
  /** Null unless the place is published. */
  pin: Pin | null;
  /** Null once the place is deleted. */
  title: string | null;
  /** What the place contributes to its owner's counts. */
  counted: Pick<UserCounts, 'placeCount' | 'receivedSaveCount'>;
  /** Changes with each write by the owner. Null once the place document is gone. */
  editHash: string | null;
  /** Changes when a saver's device must refresh its copy. Null once the place document is gone. */
  savedCopyHash: string | null;
  media: MediaState;
}

/** `placeMarkers/{placeId}`. */
export interface PlaceMarker extends PlaceDigest, TaskQueue<PlaceTask> {
  /** The leaf buckets that the "map" task must update. */
  pendingBucketKeys: string[];
}

export const UNCOUNTED: PlaceDigest['counted'] = { placeCount: 0, receivedSaveCount: 0 };

export function computeEditHash(place: Place): string {
  const ownerFields = omit(place, 'owner', 'status', 'hiddenReasons', 'saveCount', 'visitSummary');
  return computeHash([ownerFields, place.status === 'deleted']);
}

export function getLiveTitle(place: Place): string | null {
  return place.status === 'deleted' ? null : place.title;
}

function createMarker(digest: PlaceDigest, previous: PlaceMarker | null): PlaceMarker {
  const hasChanged = (field: keyof PlaceDigest): boolean => !isEqual(digest[field], previous?.[field] ?? null);
  // Cells are built from place documents, so they can hold an edit that was reverted before its trigger ran.
  const isMapStale = hasChanged('pin') || hasChanged('editHash');
  const stalePins = isMapStale ? compact([previous?.pin, digest.pin]) : [];
  const staleBucketKeys = stalePins.map((pin) => getQuadkey(pin, LEAF_BUCKET_LEVEL));
  const taskQueue = addPendingTasks(previous, {
    map: isMapStale,
    feeds: hasChanged('pin'),
    saves: hasChanged('savedCopyHash'),
    visits: hasChanged('title'),
    moderation: hasChanged('editHash'),
    mediaRemoval: hasReleasedUrls(previous?.media, digest.media),
  });
  return { ...digest, ...taskQueue, pendingBucketKeys: union(previous?.pendingBucketKeys, staleBucketKeys) };
}

/** `place` is the result of `derivePlace`. */
export function derivePlaceMarker(
  place: Place,
  { owner, media }: PlaceInputs,
  previous: PlaceMarker | null,
): PlaceMarker {
  const isPublished = place.status === 'published';
  const editHash = computeEditHash(place);
  const digest: PlaceDigest = {
    ownerId: place.ownerId,
    publishedAt: place.createdAt,
    pin: isPublished ? createPin(place) : null,
    title: getLiveTitle(place),
    counted: isPublished && owner ? { placeCount: 1, receivedSaveCount: place.saveCount } : UNCOUNTED,
    editHash,
    savedCopyHash: computeHash([editHash, place.status, place.visitSummary?.verdict, place.visitSummary?.month]),
    media,
  };
  return createMarker(digest, previous);
}

/** Returns the marker of a place whose document was removed, as from the Firebase console. */
export function deriveRemovedPlaceMarker(previous: PlaceMarker): PlaceMarker {
  const media = { urls: [], isValid: true };
  return createMarker(
    { ...previous, pin: null, title: null, counted: UNCOUNTED, editHash: null, savedCopyHash: null, media },
    previous,
  );
}

/** Returns null when the place document is gone, as the marker then has no further use. */
export function clearPlaceTasks(marker: PlaceMarker): PlaceMarker | null {
  return marker.editHash === null ? null : { ...marker, pendingTasks: [], pendingBucketKeys: [] };
}
