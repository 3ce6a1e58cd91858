import { DAY_MS, MAX_PLACES_PER_DAY } from '@domain/limits';
import { doc, runTransaction, writeBatch } from 'firebase/firestore';
import { countBy, range } from 'lodash-es';
import { createPlace, createQuota } from './support/fixtures';
import { getOutcome } from './support/requests';
import { RulesDatabase } from './support/rules-database';

const QUOTA_PATH = 'quotas/owner';

let database;
let firestore;

/** Publishes as the app does, but without the client-side check of the limit. */
function publishPlace(placeId) {
  const response = runTransaction(firestore, async (transaction) => {
    const quota = (await transaction.get(doc(firestore, QUOTA_PATH))).data();
    const isWindowOpen = quota && Date.now() - quota.windowStartedAt.toMillis() < DAY_MS;
    const increment = isWindowOpen ? { windowStartedAt: quota.windowStartedAt, placeCount: quota.placeCount + 1 } : {};
    transaction.set(doc(firestore, 'places', placeId), createPlace('owner'));
    transaction.set(doc(firestore, QUOTA_PATH), createQuota(placeId, increment));
  });
  return getOutcome(response);
}

async function publishSequentially(placeCount) {
  const outcomes = [];
  for (const index of range(placeCount)) outcomes.push(await publishPlace(`place-${index}`));
  return outcomes;
}

beforeAll(async () => {
  database = await RulesDatabase.open('daily-limit');
  firestore = database.getClient('owner');
});
beforeEach(() => database.resetDocuments());
afterAll(() => database.close());

test('sequential publications stop at the limit', async () => {
  const outcomes = await publishSequentially(MAX_PLACES_PER_DAY + 2);

  expect(countBy(outcomes)).toEqual({ allowed: MAX_PLACES_PER_DAY, denied: 2 });
});

test('parallel publications stop at the limit', async () => {
  const outcomes = [];
  for (const round of range(MAX_PLACES_PER_DAY + 1)) {
    outcomes.push(...(await Promise.all(range(2).map((index) => publishPlace(`place-${round}-${index}`)))));
  }

  expect(countBy(outcomes).allowed).toBe(MAX_PLACES_PER_DAY);
});

test('parallel publications cannot share the last slot', async () => {
  await database.resetDocuments({ [QUOTA_PATH]: createQuota('own', { placeCount: MAX_PLACES_PER_DAY - 1 }) });

  const outcomes = await Promise.all(range(3).map((index) => publishPlace(`place-${index}`)));

  expect(countBy(outcomes)).toEqual({ allowed: 1, denied: 2 });
});

test('a batch that rewrites the quota after each place is denied', async () => {
  const batch = writeBatch(firestore);
  for (const index of range(MAX_PLACES_PER_DAY + 1)) {
    batch.set(doc(firestore, `places/place-${index}`), createPlace('owner'));
    batch.set(doc(firestore, QUOTA_PATH), createQuota(`place-${index}`));
  }

  expect(await getOutcome(batch.commit())).toBe('denied');
});

test('an expired window gives the full limit again', async () => {
  const expiredWindow = { windowStartedAt: new Date(Date.now() - DAY_MS), placeCount: MAX_PLACES_PER_DAY };
  await database.resetDocuments({ [QUOTA_PATH]: createQuota('own', expiredWindow) });

  const outcomes = await publishSequentially(MAX_PLACES_PER_DAY + 1);

  expect(countBy(outcomes)).toEqual({ allowed: MAX_PLACES_PER_DAY, denied: 1 });
});
