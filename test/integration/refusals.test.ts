import { findRefusalCause } from '@/services/outbox/refusal';
import { setFollowing } from '@/store/actions/people';
import { savePlace } from '@/store/actions/saved';
import { admin, writer } from './support/clients';
import { createStrangersPlace, hidePlace } from './support/server-data';
import { startSignedInDevice, type TestDevice } from './support/test-device';

/** Disabling the SDK's network stops its listeners and the outbox, while transactions still reach the server. */
async function startDeviceWithStaleListeners() {
  const device = await startSignedInDevice();
  await device.setOnline(false);
  return device;
}

function findCauseOfQueuedEntry({ firebase, scope }: TestDevice) {
  return findRefusalCause(firebase, scope.userId, scope.outbox.list()[0].operation);
}

test('a ban is found before the listener of the profile has received it', async () => {
  const [device, person] = await Promise.all([startDeviceWithStaleListeners(), writer.createUser()]);
  setFollowing(device.scope, person, true);
  await admin.firestore.doc(`users/${device.scope.userId}`).update({ banned: true });

  expect(await findCauseOfQueuedEntry(device)).toBe('banned');
});

test('a hidden place is found before a listener has received the change', async () => {
  const [device, place] = await Promise.all([startDeviceWithStaleListeners(), createStrangersPlace()]);
  savePlace(device.scope, place);
  await hidePlace(place.id);

  expect(await findCauseOfQueuedEntry(device)).toBe('place_unavailable');
});

test('a deleted collection is found before a listener has received the change', async () => {
  const [device, place] = await Promise.all([startDeviceWithStaleListeners(), createStrangersPlace()]);
  const collectionId = await writer.createCollection(device.scope.userId);
  savePlace(device.scope, place, collectionId);
  await writer.deleteCollection(collectionId);

  expect(await findCauseOfQueuedEntry(device)).toBe('collection_missing');
});
