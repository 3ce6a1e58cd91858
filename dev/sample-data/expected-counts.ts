import { sumBy, uniq } from 'lodash-es';
import { computeReputation, type ReputationInputs } from '@domain/reputation';
import { SAMPLE_COLLECTIONS, SAMPLE_FOLLOWS } from './sample-activity';
import { SAMPLE_PLACES } from './sample-places';

function listOwnedPlaceIds(userId: string): string[] {
  return SAMPLE_PLACES.filter(({ ownerId }) => ownerId === userId).map(({ id }) => id);
}

function listFolloweeIds(userId: string): string[] {
  return SAMPLE_FOLLOWS.filter(({ followerId }) => followerId === userId).map(({ followeeId }) => followeeId);
}

function listSaverIds(placeId: string): string[] {
  return uniq(SAMPLE_COLLECTIONS.filter(({ placeIds }) => placeIds.includes(placeId)).map(({ ownerId }) => ownerId));
}

/** Returns the count fields that triggers derive for a sample user. */
export function computeExpectedUserCounts(
  userId: string,
): ReputationInputs & { followingCount: number; reputation: number } {
  const placeIds = listOwnedPlaceIds(userId);
  const counts = {
    placeCount: placeIds.length,
    receivedSaveCount: placeIds.flatMap(listSaverIds).filter((saverId) => saverId !== userId).length,
    followerCount: SAMPLE_FOLLOWS.filter(({ followeeId }) => followeeId === userId).length,
    followingCount: listFolloweeIds(userId).length,
  };
  return { ...counts, reputation: computeReputation(counts) };
}

export function computeExpectedFeedSize(userId: string): number {
  return sumBy(listFolloweeIds(userId), (followeeId) => listOwnedPlaceIds(followeeId).length);
}
