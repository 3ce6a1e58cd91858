import { setFollowing } from '@/store/actions/people';
import { getFeedPath } from '@domain/documents';
import { createPin } from '@domain/map/pin';
import { map, times } from 'lodash-es';
import { createTestPlace } from '../support/client-documents';
import { waitUntil } from '../support/wait-until';
import { admin, writer } from './support/clients';
import { startSignedInDevice } from './support/test-device';

/** Opens a feed that already has `entryCount` entries. `placeIds` is newest first. */
async function openFeed(entryCount: number) {
  const { scope } = await startSignedInDevice();
  const places = times(entryCount, () => createTestPlace('earlier-author', {}));
  const batch = admin.firestore.batch();
  for (const [index, place] of places.entries()) {
    const entry = { ...createPin({ ...place, cover: place.photos[0] }), publishedAt: new Date(2026, 0, -index) };
    batch.create(admin.firestore.doc(`${getFeedPath(scope.userId)}/${place.id}`), entry);
  }
  await batch.commit();
  scope.feed.startListening();
  await waitUntil(async () => expect(scope.feed.state.getState().isLive).toBe(true));
  return { scope, placeIds: map(places, 'id'), listFeedIds: () => map(scope.feed.state.getState().items, 'id') };
}

test('the feed loads 20 entries a page, newest first', async () => {
  const { scope, placeIds, listFeedIds } = await openFeed(45);
  for (const loadedCount of [20, 40, 45]) {
    expect(listFeedIds()).toEqual(placeIds.slice(0, loadedCount));
    await scope.feed.loadNextPage();
  }
  expect(scope.feed.state.getState().fetchNext).toBeNull();
});

test('a new place of a followed user arrives on top of the loaded pages', async () => {
  const [{ scope, placeIds, listFeedIds }, author] = await Promise.all([openFeed(30), writer.createUser()]);
  await scope.feed.loadNextPage();

  setFollowing(scope, author, true);
  const place = await writer.createPlace(author.id);

  await waitUntil(async () => expect(listFeedIds()).toEqual([place.id, ...placeIds]));
});
