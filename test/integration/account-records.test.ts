import { markActivityRead, setBlocked, setFollowing } from '@/store/actions/people';
import { reportTarget, setVisit } from '@/store/actions/places';
import { waitUntil } from '../support/wait-until';
import { writer } from './support/clients';
import { createStrangersPlace, readDocument } from './support/server-data';
import { startSignedInDevice } from './support/test-device';

test('a follow that is queued after an unblock is accepted', async () => {
  const [device, person] = await Promise.all([startSignedInDevice(), writer.createUser()]);
  setBlocked(device.scope, person, true);
  await device.waitForEmptyOutbox();

  setBlocked(device.scope, person, false);
  setFollowing(device.scope, person, true);
  await device.waitForEmptyOutbox();

  expect(device.events.map((event) => event.type)).toEqual(['sent', 'sent', 'sent']);
});

test('a visit is stored with its note', async () => {
  const [device, place] = await Promise.all([startSignedInDevice(), createStrangersPlace()]);
  setVisit(device.scope, place, { verdict: 'still_there', note: 'Open on Sundays.' });
  await device.waitForEmptyOutbox();
  expect(await readDocument(`visits/${device.scope.userId}_${place.id}`)).toMatchObject({ note: 'Open on Sundays.' });
});

test('a report that is sent twice is not refused', async () => {
  const [device, person] = await Promise.all([startSignedInDevice(), writer.createUser()]);
  for (const reason of ['spam', 'offensive'] as const) {
    reportTarget(device.scope, { targetType: 'user', targetId: person.id }, { reason, note: '' });
    await device.waitForEmptyOutbox();
  }
  expect(device.events.map((event) => event.type)).toEqual(['sent', 'sent']);
});

test('the read mark is stored as the time of the latest activity', async () => {
  const [device, follower] = await Promise.all([startSignedInDevice(), writer.createUser()]);
  const { userId, profile } = device.scope;
  await writer.followUser(follower.id, userId);
  await waitUntil(async () => expect(profile.getState().latestActivityAt).toBeGreaterThan(0));

  markActivityRead(device.scope);
  await device.waitForEmptyOutbox();

  const { activityReadAt } = await readDocument(`readMarks/${userId}`);
  expect(activityReadAt.toMillis()).toBe(profile.getState().latestActivityAt);
});
