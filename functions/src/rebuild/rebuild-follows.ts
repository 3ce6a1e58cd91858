import { type Follow, followSchema } from '@domain/schemas/social';
import type { DocumentData } from 'firebase-admin/firestore';
import { getPath, splitIds } from '../lib/collections';
import type { PlaceMarker } from '../places/place-marker';
import { getActivityEntryPath } from '../social/activity';
import { deriveFeedEntry, getFeedEntryPath } from '../social/feed';
import { deriveFollowActivity, deriveFollowMarker } from '../social/follow-state';
import type { Author } from '../users/user-state';
import type { ExpectedDocuments } from './difference-writer';
import { groupToMap } from './group-to-map';
import type { RebuildState } from './rebuild-state';
import { filterDocuments, findServerData, loadCollection, loadDocuments, parseDocuments } from './stored-documents';

/** Deletes the follows that a block ends, and returns the others by id. */
async function deleteBlockedFollows({ context, writer, isBlocked }: RebuildState): Promise<Map<string, Follow>> {
  const stored = await loadCollection(context, 'follows');
  const isEnded = ({ followerId, followeeId }: DocumentData): boolean =>
    isBlocked(followerId, followeeId) || isBlocked(followeeId, followerId);
  await writer.replaceDocuments(filterDocuments(stored, isEnded), []);
  const remainingFollows = filterDocuments(stored, (follow) => !isEnded(follow));
  return parseDocuments(followSchema, remainingFollows);
}

/** Returns the follows that count. */
export async function rebuildFollows(state: RebuildState, authors: Map<string, Author>): Promise<Follow[]> {
  const follows = await deleteBlockedFollows(state);
  const storedMarkers = await loadCollection(state.context, 'followMarkers');
  const followIds = new Set([...follows.keys(), ...[...storedMarkers.values()].map((marker) => marker.id)]);
  const markers: ExpectedDocuments = [];
  const activityEntries: ExpectedDocuments = [];
  const countedFollows: Follow[] = [];

  for (const followId of followIds) {
    const [followerId, followeeId] = splitIds(followId);
    const follower = authors.get(followerId);
    if (!follower || !authors.has(followeeId)) continue;
    const follow = follows.get(followId) ?? null;
    const markerPath = getPath('followMarkers', followId);
    const marker = deriveFollowMarker(follow, findServerData(storedMarkers, markerPath));
    markers.push([markerPath, marker]);
    activityEntries.push([
      getActivityEntryPath(followeeId, 'follow', followerId),
      deriveFollowActivity(marker, follower),
    ]);
    if (follow) countedFollows.push(follow);
  }

  await state.writer.replaceDocuments(storedMarkers, markers);
  const storedEntries = filterDocuments(state.storedActivity, ({ type }) => type === 'follow');
  await state.writer.replaceDocuments(storedEntries, activityEntries);
  return countedFollows;
}

export async function rebuildFeeds(state: RebuildState, placeMarkers: PlaceMarker[], follows: Follow[]): Promise<void> {
  const followsByFollowee = groupToMap(follows, (follow) => follow.followeeId);
  const entries: ExpectedDocuments = [];
  for (const marker of placeMarkers) {
    if (!marker.pin) continue;
    const entry = deriveFeedEntry(marker);
    for (const { followerId } of followsByFollowee.get(marker.ownerId) ?? []) {
      entries.push([getFeedEntryPath(followerId, marker.pin.id), entry]);
    }
  }
  await state.writer.replaceDocuments(await loadDocuments(state.context.firestore.collectionGroup('feed')), entries);
}
