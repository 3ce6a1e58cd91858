import { DAY_MS, MAX_PLACES_PER_DAY } from '@domain/limits';
import { submitNewPlace } from '../support/place-drafts';
import { waitUntil } from '../support/wait-until';
import { admin } from './support/clients';
import { listOwnedIds, readDocument } from './support/server-data';
import { startSignedInDevice, type TestDevice } from './support/test-device';

const HOUR_MS = DAY_MS / 24;

/** The Admin SDK computes deadlines from `Date.now`, so a test with `clockSkewMs` cannot use it afterwards. */
async function startDevice({ placeCount = MAX_PLACES_PER_DAY, windowAgeMs = HOUR_MS, clockSkewMs = 0 }) {
  const device = await startSignedInDevice();
  const { userId } = device.scope;
  const windowStartedAt = new Date(Date.now() - windowAgeMs);
  const quota = { placeCount, windowStartedAt, updatedAt: windowStartedAt, lastPlaceId: 'earlier' };
  await admin.firestore.doc(`quotas/${userId}`).set(quota);
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + clockSkewMs);
  return { device, userId, windowEndsAt: windowStartedAt.getTime() + DAY_MS };
}

/** Returns the outbox event that ends the first attempt. */
async function sendPlace(device: TestDevice) {
  const placeId = submitNewPlace(device.scope);
  await waitUntil(async () => expect(device.events.at(-1)?.entry.operation.id).toBe(placeId));
  return device.events.at(-1);
}

afterEach(() => jest.restoreAllMocks());

test('the 21st place of a day waits until the window ends', async () => {
  const { device, userId, windowEndsAt } = await startDevice({ placeCount: MAX_PLACES_PER_DAY - 1 });
  await sendPlace(device);
  await sendPlace(device);

  expect(await listOwnedIds('places', userId)).toHaveLength(1);
  expect(device.scope.outbox.list()).toMatchObject([{ failureCode: 'daily_limit', retryAt: windowEndsAt }]);
});

test('a place after the window has ended starts a new one', async () => {
  const { device, userId } = await startDevice({ placeCount: 5, windowAgeMs: DAY_MS + HOUR_MS });
  await sendPlace(device);
  expect(await readDocument(`quotas/${userId}`)).toMatchObject({ placeCount: 1 });
});

test('a fast clock does not stop a place that is within the limit', async () => {
  const { device } = await startDevice({ placeCount: 5, clockSkewMs: 2 * DAY_MS });
  expect(await sendPlace(device)).toMatchObject({ type: 'sent' });
});

test('with a fast clock, the 21st place waits for a time in the future', async () => {
  const { device } = await startDevice({ clockSkewMs: 2 * DAY_MS });
  expect(await sendPlace(device)).toMatchObject({ type: 'postponed', failure: { code: 'daily_limit' } });
  expect(device.scope.outbox.list()[0].retryAt).toBeGreaterThan(Date.now());
});

test('a slow clock does not hold back a place after the window has ended', async () => {
  const { device } = await startDevice({ windowAgeMs: DAY_MS + HOUR_MS, clockSkewMs: -2 * DAY_MS });
  expect(await sendPlace(device)).toMatchObject({ type: 'sent' });
});

test('a banned user at the limit is told of the ban', async () => {
  const { device, userId } = await startDevice({});
  await admin.firestore.doc(`users/${userId}`).update({ banned: true });
  expect(await sendPlace(device)).toMatchObject({ type: 'refused', failure: { code: 'banned' } });
});
