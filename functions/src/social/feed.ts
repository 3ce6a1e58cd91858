import { getFeedPath, joinIds } from '@domain/documents';
import { type DocumentData, type QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { omit } from 'lodash-es';
import type { Context } from '../context';
import { getCollection, getReference, getServerData, readDocumentsById } from '../lib/collections';
import { forEachPage } from '../lib/paging';
import { reconcileDocuments } from '../lib/reconcile';
import type { PlaceMarker } from '../places/place-marker';

export function getFeedEntryPath(followerId: string, placeId: string): string {
  return `${getFeedPath(followerId)}/${placeId}`;
}

/** Entries are made from the marker and not from the place, so every pin that was copied gets a fan-out. */
export function deriveFeedEntry(marker: PlaceMarker | null): DocumentData | null {
  if (!marker?.pin) return null;
  return { ...omit(marker.pin, 'id'), publishedAt: Timestamp.fromMillis(marker.publishedAt) };
}

/** Reconciles the entry of each of `placeIds`, all owned by `ownerId`, in the feed of each of `followerIds`. */
async function reconcileFeedEntries(
  context: Context,
  ownerId: string,
  followerIds: string[],
  placeIds: string[],
): Promise<void> {
  const { firestore } = context;
  const followIds = followerIds.map((followerId) => joinIds(followerId, ownerId));
  const pairs = followerIds.flatMap((followerId, followIndex) =>
    placeIds.map((placeId, placeIndex) => ({ followIndex, placeIndex, path: getFeedEntryPath(followerId, placeId) })),
  );
  await reconcileDocuments(context, async (plan) => {
    const [entries, follows, markers] = await Promise.all([
      firestore.getAll(...pairs.map(({ path }) => firestore.doc(path))),
      readDocumentsById(context, 'follows', followIds),
      readDocumentsById(context, 'placeMarkers', placeIds),
    ]);
    const expectedEntries = markers.map((marker) => deriveFeedEntry(getServerData(marker)));
    for (const [index, { followIndex, placeIndex }] of pairs.entries()) {
      plan.replaceDocument(entries[index], follows[followIndex].exists ? expectedEntries[placeIndex] : null);
    }
  });
}

/** Adds, updates or removes one place in the feed of every follower of its owner. */
export function syncPlaceInFeeds(context: Context, ownerId: string, placeId: string): Promise<void> {
  return forEachPage(getCollection(context, 'follows').where('followeeId', '==', ownerId), (follows) => {
    const followerIds = follows.map((follow) => follow.get('followerId'));
    return reconcileFeedEntries(context, ownerId, followerIds, [placeId]);
  });
}

/** Adds or removes all places of `followeeId` in one feed. */
export async function syncFolloweeInFeed(context: Context, followerId: string, followeeId: string): Promise<void> {
  const reconcilePage = (documents: QueryDocumentSnapshot[]): Promise<void> => {
    const placeIds = documents.map((document) => document.id);
    return reconcileFeedEntries(context, followeeId, [followerId], placeIds);
  };
  const entries = context.firestore.collection(getFeedPath(followerId)).where('ownerId', '==', followeeId);
  await forEachPage(entries.select(), reconcilePage);

  const follow = await getReference(context, 'follows', joinIds(followerId, followeeId)).get();
  if (!follow.exists) return;
  const places = getCollection(context, 'places').where('ownerId', '==', followeeId).where('status', '==', 'published');
  await forEachPage(places.select(), reconcilePage);
}
