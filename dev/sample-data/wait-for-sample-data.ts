import type { Firestore } from 'firebase-admin/firestore';
import { isMatch, sumBy } from 'lodash-es';
import { setTimeout } from 'node:timers/promises';
import { COLLECTIONS, getFeedPath } from '@domain/documents';
import { FACETS, listWeightedPoints } from '@domain/map/bucket';
import { decodeCell } from '@domain/map/cell-codec';
import { listViewCellIds } from '@domain/map/cells';
import { userSchema } from '@domain/schemas/user';
import { computeExpectedFeedSize, computeExpectedUserCounts } from './expected-counts';
import { getLoadStatusReference } from './load-status';
import { SAMPLE_ACCOUNTS } from './sample-accounts';
import { SAMPLE_VISITS } from './sample-activity';
import { SAMPLE_PLACES } from './sample-places';

const TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 250;
const WORLD_BOUNDS = { west: -180, south: -85, east: 180, north: 85 };

async function hasUserCounts(firestore: Firestore): Promise<boolean> {
  const users = await firestore.getAll(...SAMPLE_ACCOUNTS.map(({ id }) => firestore.doc(`${COLLECTIONS.users}/${id}`)));
  return users.every((user) =>
    isMatch(userSchema.parse({ ...user.data(), id: user.id }), computeExpectedUserCounts(user.id)),
  );
}

/** Checks the root cells only, because they are summed from all the others. */
async function hasMapCells(firestore: Firestore): Promise<boolean> {
  const references = listViewCellIds(WORLD_BOUNDS).map((id) => firestore.doc(`${COLLECTIONS.mapCells}/${id}`));
  const points = (await firestore.getAll(...references))
    .filter((cell) => cell.exists)
    .flatMap((cell) => Object.entries(decodeCell(cell.get('content'))))
    .flatMap(([quadkey, bucket]) => listWeightedPoints(quadkey, bucket))
    .filter(({ facetIndex }) => FACETS[facetIndex].mood === null);
  return sumBy(points, 'count') >= SAMPLE_PLACES.length;
}

async function hasFeeds(firestore: Firestore): Promise<boolean> {
  for (const { id } of SAMPLE_ACCOUNTS) {
    const feed = await firestore.collection(getFeedPath(id)).count().get();
    if (feed.data().count < computeExpectedFeedSize(id)) return false;
  }
  return true;
}

async function hasVisitSummaries(firestore: Firestore): Promise<boolean> {
  const sharedVisits = SAMPLE_VISITS.filter(({ verdict }) => verdict !== null);
  const references = sharedVisits.map(({ placeId }) => firestore.doc(`${COLLECTIONS.places}/${placeId}`));
  return (await firestore.getAll(...references)).every((place) => place.get('visitSummary'));
}

/** Resolves when triggers have derived counts, map cells, feeds and visit summaries from the loaded sample data. */
export async function waitForSampleData(): Promise<void> {
  const statusReference = getLoadStatusReference();
  if ((await statusReference.get()).get('isDerived')) return;

  const deadline = Date.now() + TIMEOUT_MS;
  for (const isDerived of [hasMapCells, hasUserCounts, hasFeeds, hasVisitSummaries]) {
    while (!(await isDerived(statusReference.firestore))) {
      if (Date.now() > deadline) {
        throw new Error(`Sample data: ${isDerived.name} is still false after ${TIMEOUT_MS} ms. See the emulator log.`);
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
  await statusReference.update({ isDerived: true });
}
