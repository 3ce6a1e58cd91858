import { fetchPlace } from '@/services/api/places';
import type { AccountScope } from '@/store/account/account-scope';
import { fetchSearchResults } from '@/store/actions/place-lists';
import { getQuadkey } from '@domain/geo/tiles';
import { waitUntil } from '../support/wait-until';
import { writer } from './support/clients';
import { createStrangersPlace } from './support/server-data';
import { startSignedInDevice, TestDevice } from './support/test-device';

function startScreens(scope: AccountScope, cellId: string) {
  scope.feed.startListening();
  scope.cellSubscriptions.watchCells([cellId]);
}

test('the empty replies of an offline SDK leave every cache as it was', async () => {
  const [user, place] = await Promise.all([writer.createUser(), createStrangersPlace()]);
  await Promise.all([writer.savePlace(user.id, place.id), writer.followUser(user.id, place.ownerId)]);
  const cellId = getQuadkey(place, 18);
  function expectCachedData({ profile, savedPlaces, follows, feed, caches }: AccountScope) {
    expect(profile.getState()).toMatchObject({ user: { id: user.id }, isMissing: false });
    expect(savedPlaces.list()).toMatchObject([{ placeId: place.id }]);
    expect(follows.list()).toHaveLength(1);
    expect(feed.state.getState().items).toMatchObject([{ id: place.id }]);
    expect(caches.places.get(place.id)).toMatchObject({ story: place.story });
    expect(caches.cells.get(cellId)).toEqual(expect.any(String));
  }
  const device = await startSignedInDevice(user);
  startScreens(device.scope, cellId);
  await waitUntil(async () => expectCachedData(device.scope));

  await device.restartWithoutFirestore();
  await device.signIn(user);
  startScreens(device.scope, cellId);
  // The SDK answers in order, so the listeners have had their replies when this read fails.
  await expect(fetchPlace(device.firebase, place.id)).rejects.toMatchObject({ code: 'unavailable' });

  expectCachedData(device.scope);
});

test('a search that finds Firestore unreachable answers from the cache', async () => {
  const place = await createStrangersPlace();
  const device = new TestDevice();
  device.scope.caches.places.put(place.id, await fetchPlace(device.firebase, place.id));
  await device.restartWithoutFirestore();
  device.connectivity.setState({ isFirebaseReachable: true });

  expect(await fetchSearchResults(device.scope, place.title, place)).toMatchObject({ items: [{ id: place.id }] });
});

test('a network that does not reach Firestore counts as offline', async () => {
  const device = new TestDevice();
  await device.restartWithoutFirestore();
  await waitUntil(async () =>
    expect(device.connectivity.getState()).toMatchObject({ hasNetwork: true, isFirebaseReachable: false }),
  );
});
