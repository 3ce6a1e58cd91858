import type { Follow } from '@domain/schemas/social';
import type { User } from '@domain/schemas/user';
import { sumBy } from 'lodash-es';
import { getPath } from '../lib/collections';
import { createUserMediaSubject } from '../media/media-subjects';
import type { PlaceMarker } from '../places/place-marker';
import type { UserCounts } from '../users/user-counts';
import { type Author, clearUserTasks, deriveUser, deriveUserMarker, getUserServerFields } from '../users/user-state';
import type { ExpectedDocuments } from './difference-writer';
import { groupToMap } from './group-to-map';
import type { MediaStates } from './rebuild-media';
import type { RebuildState } from './rebuild-state';
import { findServerData, loadCollection } from './stored-documents';

/** Applies the media check and the moderators' decisions to each profile. The counts are not yet corrected. */
export function deriveUsers({ users, findDecision }: RebuildState, mediaStates: MediaStates): Map<string, User> {
  return new Map(
    [...users].map(([id, user]) => [
      id,
      deriveUser(user, mediaStates[getPath('users', id)], findDecision({ targetType: 'user', targetId: id })),
    ]),
  );
}

/** Returns the authors by user id. */
export async function rebuildUserMarkers({ context, writer, users }: RebuildState): Promise<Map<string, Author>> {
  const stored = await loadCollection(context, 'userMarkers');
  const expected: ExpectedDocuments = [];
  const authors = new Map<string, Author>();
  for (const user of users.values()) {
    const path = getPath('userMarkers', user.id);
    const media = { urls: createUserMediaSubject(user).urls, isValid: true };
    const marker = deriveUserMarker(user, media, findServerData(stored, path));
    expected.push([path, clearUserTasks(marker)]);
    authors.set(user.id, marker.author);
  }
  await writer.replaceDocuments(stored, expected);
  return authors;
}

export function rebuildUserFields(state: RebuildState, placeMarkers: PlaceMarker[], follows: Follow[]): Promise<void> {
  const markersByOwner = groupToMap(placeMarkers, (marker) => marker.ownerId);
  const followsByFollowee = groupToMap(follows, (follow) => follow.followeeId);
  const followsByFollower = groupToMap(follows, (follow) => follow.followerId);
  const computeCounts = (userId: string): UserCounts => ({
    placeCount: sumBy(markersByOwner.get(userId), (marker) => marker.counted.placeCount),
    receivedSaveCount: sumBy(markersByOwner.get(userId), (marker) => marker.counted.receivedSaveCount),
    followerCount: followsByFollowee.get(userId)?.length ?? 0,
    followingCount: followsByFollower.get(userId)?.length ?? 0,
  });
  return state.writer.updateFields(state.storedUsers, state.users, (user) =>
    getUserServerFields({ ...user, ...computeCounts(user.id) }),
  );
}
