import { EMPTY_MAP_FILTER } from '@/store/account/map-selection';
import { fetchMapList, fetchSearchResults } from '@/store/actions/place-lists';
import { MAX_OFFLINE_AREA_PLACES } from '@domain/limits';
import { map, times } from 'lodash-es';
import { BulkProject } from './support/bulk-project';
import { TestDevice } from './support/test-device';

const AREA = { name: 'Harbour', bounds: { west: 10, east: 11, south: 50, north: 51 } };
/** More than one download page. */
const PLACE_COUNT = 50;

async function createArea(placeCount = PLACE_COUNT) {
  const project = new BulkProject();
  const places = await project.createPlaces(
    times(placeCount, (index) => ({ title: `Pier ${index}`, city: '', area: '', lat: 50.5 + index / 1e4, lng: 10.5 })),
  );
  await project.createPlaces([{ title: 'Outside', lat: 50.5, lng: 11.5 }]);
  const device = new TestDevice(() => project.createClients());
  return { project, places, device, areas: device.scope.offlineAreas };
}

test('an area holds its places and their covers, and no others', async () => {
  const { places, device, areas } = await createArea();
  await areas.addArea(AREA);

  expect(areas.list()).toMatchObject([{ placeIds: map(places, 'id'), completedAt: expect.any(Number) }]);
  expect([...device.files.values()]).toEqual(map(places, 'photos.0.thumbnailUrl'));
});

test('Near me and search answer from an area after the cache is cleared and the app restarts offline', async () => {
  const { places, device, areas } = await createArea();
  await areas.addArea(AREA);
  device.scope.caches.places.clear();
  await device.restartWithoutFirestore();

  const nearby = await fetchMapList(device.scope, { kind: 'near_me', center: places[0] }, EMPTY_MAP_FILTER);
  expect(map(nearby.items, 'id')).toEqual(map(places, 'id'));
  expect(await fetchSearchResults(device.scope, 'pier 42', places[0])).toMatchObject({
    items: [{ id: places[42].id }],
  });
});

test('a cancelled download resumes without fetching a cover twice', async () => {
  const { device, areas } = await createArea();
  const saveFile = jest.spyOn(device.fileStore, 'saveFile');
  const unsubscribe = device.scope.covers.subscribe(() => areas.cancelDownload(areas.list()[0].id));
  await areas.addArea(AREA);
  unsubscribe();
  expect(areas.list()).toMatchObject([{ completedAt: null }]);
  expect(device.files.size).toBeLessThan(PLACE_COUNT / 2);

  await areas.downloadArea(areas.list()[0]);

  expect(areas.list()).toMatchObject([{ completedAt: expect.any(Number) }]);
  expect(saveFile).toHaveBeenCalledTimes(PLACE_COUNT);
});

test('a cover that fails leaves the area incomplete', async () => {
  const { device, areas } = await createArea();
  jest.spyOn(device.fileStore, 'saveFile').mockRejectedValueOnce(new Error('The connection dropped.'));
  await areas.addArea(AREA);

  expect(Object.values(areas.downloads.getState())).toEqual([{ status: 'failed', failureCode: 'covers_missing' }]);
  expect(areas.list()).toMatchObject([{ completedAt: null }]);
});

test('a refresh drops a hidden place and its cover', async () => {
  const { project, places, device, areas } = await createArea();
  const [hiddenPlace, ...otherPlaces] = places;
  await areas.addArea(AREA);
  await project.firestore.doc(`places/${hiddenPlace.id}`).update({ status: 'hidden' });

  await areas.downloadArea(areas.list()[0]);

  expect(areas.list()[0].placeIds).toEqual(map(otherPlaces, 'id'));
  expect(device.scope.caches.places.get(hiddenPlace.id)).toBeNull();
  expect([...device.files.values()]).toEqual(map(otherPlaces, 'photos.0.thumbnailUrl'));
});

test('removing an area removes its covers, and a late refresh does not bring it back', async () => {
  const { device, areas } = await createArea();
  await areas.addArea(AREA);
  const [area] = areas.list();

  await areas.removeArea(area.id);
  await areas.downloadArea(area);

  expect(areas.list()).toEqual([]);
  expect(device.files.size).toBe(0);
});

test('an area over the limit downloads nothing', async () => {
  const { device, areas } = await createArea(MAX_OFFLINE_AREA_PLACES + 1);
  await areas.addArea(AREA);

  expect(Object.values(areas.downloads.getState())).toEqual([{ status: 'failed', failureCode: 'area_too_large' }]);
  expect(device.scope.caches.places.list()).toEqual([]);
});
