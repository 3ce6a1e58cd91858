import * as saved from '@/store/actions/saved';
import { getDefaultCollectionId } from '@domain/documents';
import { map } from 'lodash-es';
import { waitUntil } from '../support/wait-until';
import { writer } from './support/clients';
import { createStrangersPlace, hidePlace, listOwnedIds } from './support/server-data';
import { startSignedInDevice } from './support/test-device';

/** Saves a place on `phone`, and waits until `tablet` has its cover. */
async function saveOnTwoDevices() {
  const [user, place] = await Promise.all([writer.createUser(), createStrangersPlace()]);
  const [phone, tablet] = await Promise.all([startSignedInDevice(user), startSignedInDevice(user)]);
  saved.savePlace(phone.scope, place);
  await waitUntil(async () => expect([...tablet.files.values()]).toEqual([place.photos[0].thumbnailUrl]));
  return { phone, tablet, place, collectionId: getDefaultCollectionId(user.id) };
}

async function startOfflineDevice() {
  const [device, place] = await Promise.all([startSignedInDevice(), createStrangersPlace()]);
  await device.setOnline(false);
  return { device, place, scope: device.scope };
}

test('save then unsave offline ends unsaved', async () => {
  const { device, place, scope } = await startOfflineDevice();
  saved.savePlace(scope, place);
  saved.unsavePlace(scope, place, getDefaultCollectionId(scope.userId));

  await device.setOnline(true);
  await device.waitForEmptyOutbox();

  expect(device.events).toMatchObject([{ type: 'sent' }]);
  expect(await listOwnedIds('savedPlaces', scope.userId)).toEqual([]);
  expect(scope.savedPlaces.list()).toEqual([]);
});

test('a save into a collection that was made offline is accepted', async () => {
  const { device, place, scope } = await startOfflineDevice();
  const collection = saved.createCollection(scope, 'Weekend');
  saved.savePlace(scope, place, collection.id);

  await device.setOnline(true);
  await device.waitForEmptyOutbox();

  expect(await listOwnedIds('savedPlaces', scope.userId)).toEqual([`${collection.id}_${place.id}`]);
});

test('a save of a place that was hidden meanwhile rolls back and emits the refusal', async () => {
  const { device, place, scope } = await startOfflineDevice();
  saved.savePlace(scope, place);
  await hidePlace(place.id);
  expect(scope.savedPlaces.list()).toHaveLength(1);

  await device.setOnline(true);
  await device.waitForEmptyOutbox();

  expect(device.events).toMatchObject([{ type: 'refused', failure: { code: 'place_unavailable' } }]);
  await waitUntil(async () => expect(scope.savedPlaces.list()).toEqual([]));
});

test('an edit of a saved place reaches the copy on another device', async () => {
  const { tablet, place, collectionId } = await saveOnTwoDevices();
  await writer.editPlace(place, { title: 'Fig Tree Bench' });
  await waitUntil(async () =>
    expect(saved.listCollectionPlaces(tablet.scope, collectionId)).toMatchObject([{ title: 'Fig Tree Bench' }]),
  );
});

test('a reorder reaches another device', async () => {
  const { phone, tablet, place, collectionId } = await saveOnTwoDevices();
  const newerPlace = await writer.createPlace(place.ownerId);
  saved.savePlace(phone.scope, newerPlace);

  saved.moveSavedPlace(phone.scope, saved.selectCollectionSaves(phone.scope.savedPlaces.list(), collectionId), 0, 1);

  await waitUntil(async () =>
    expect(map(saved.listCollectionPlaces(tablet.scope, collectionId), 'id')).toEqual([place.id, newerPlace.id]),
  );
});

test('an unsave removes the save and its cover from another device', async () => {
  const { phone, tablet, place, collectionId } = await saveOnTwoDevices();
  saved.unsavePlace(phone.scope, place, collectionId);
  await waitUntil(async () => expect(tablet.files.size).toBe(0));
  expect(tablet.scope.savedPlaces.list()).toEqual([]);
});

test('a hidden place stays saved, without its content or its cover', async () => {
  const { tablet, place } = await saveOnTwoDevices();
  await hidePlace(place.id);

  await waitUntil(async () => expect(tablet.files.size).toBe(0));
  expect(tablet.scope.caches.places.get(place.id)).toBeNull();
  expect(tablet.scope.savedPlaces.list()).toMatchObject([{ placeId: place.id }]);
});
