import { COLLECTIONS } from '@domain/documents';
import type { Page } from '@domain/page';
import { placeSchema } from '@domain/schemas/place';
import { followSchema } from '@domain/schemas/social';
import { handleSchema, listUserSearchTexts, type User, userSchema } from '@domain/schemas/user';
import { matchesQuery } from '@domain/search/terms';
import { doc, getDocFromServer } from 'firebase/firestore';
import { compact, orderBy, uniq, uniqBy } from 'lodash-es';
import { z } from 'zod';
import type { FirebaseClients } from '../contracts/services';
import { fetchDocument, fetchDocuments, fetchPage, type Subscribe, watchDocument } from '../firebase/reads';
import { queryFollows, queryUsersByText } from '../queries/account-queries';
import { queryMostSavedInRegion } from '../queries/place-queries';

export type FollowDirection = 'followers' | 'following';

const MAX_SEARCH_RESULTS = 30;
const CONTRIBUTOR_SAMPLE_SIZE = 30;
const MAX_CONTRIBUTORS = 10;

const handleOwnerSchema = z.object({ userId: z.string() }).transform((handle) => handle.userId);

export function fetchUser({ firestore }: FirebaseClients, userId: string): Promise<User | null> {
  return fetchDocument(doc(firestore, COLLECTIONS.users, userId), userSchema);
}

/** Rejects when the rules hide the profile, which `fetchUser` does not tell from a missing one. */
export async function isProfileMissing({ firestore }: FirebaseClients, userId: string): Promise<boolean> {
  return !(await getDocFromServer(doc(firestore, COLLECTIONS.users, userId))).exists();
}

export function watchUser({ firestore }: FirebaseClients, userId: string): Subscribe<User | null> {
  return watchDocument(doc(firestore, COLLECTIONS.users, userId), userSchema);
}

/** `text` is a handle as typed. Returns null when it is malformed or unclaimed. */
export async function fetchUserIdByHandle({ firestore }: FirebaseClients, text: string): Promise<string | null> {
  const handle = handleSchema.safeParse(text).data;
  return handle ? fetchDocument(doc(firestore, COLLECTIONS.handles, handle), handleOwnerSchema) : null;
}

/** Returns the owner of the exact handle first, then other matches by reputation. */
export async function searchUsers(firebase: FirebaseClients, text: string): Promise<User[]> {
  const [exactId, candidates] = await Promise.all([
    fetchUserIdByHandle(firebase, text),
    fetchDocuments(queryUsersByText(firebase.firestore, text), userSchema, MAX_SEARCH_RESULTS),
  ]);
  const exactMatch = exactId ? await fetchUser(firebase, exactId) : null;
  const matches = candidates.filter((user) => matchesQuery(listUserSearchTexts(user), text));
  return uniqBy(compact([exactMatch, ...orderBy(matches, 'reputation', 'desc')]), 'id');
}

/** Returns the owners of the most saved places in the tiles `regionKeys`, by reputation. */
export async function fetchTopContributors(firebase: FirebaseClients, regionKeys: string[]): Promise<User[]> {
  const source = queryMostSavedInRegion(firebase.firestore, regionKeys);
  const places = await fetchDocuments(source, placeSchema, CONTRIBUTOR_SAMPLE_SIZE);
  const ownerIds = uniq(places.map((place) => place.ownerId)).slice(0, MAX_CONTRIBUTORS);
  const owners = await Promise.all(ownerIds.map((ownerId) => fetchUser(firebase, ownerId)));
  return orderBy(compact(owners), 'reputation', 'desc');
}

/** Pages through the ids of the users who follow, or are followed by, `userId`. */
export function fetchFollowUserIds(
  { firestore }: FirebaseClients,
  userId: string,
  direction: FollowDirection,
): Promise<Page<string>> {
  const ownField = direction === 'followers' ? 'followeeId' : 'followerId';
  const otherField = direction === 'followers' ? 'followerId' : 'followeeId';
  const otherIdSchema = followSchema.transform((follow) => follow[otherField]);
  return fetchPage(queryFollows(firestore, ownField, userId), otherIdSchema);
}
