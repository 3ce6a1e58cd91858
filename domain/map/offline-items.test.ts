import { times } from 'lodash-es';
import { getPointBounds } from '../geo/bounds';
import { getQuadkey } from '../geo/tiles';
import { createPinItem } from './map-items';
import { mergeOfflineItems } from './offline-items';
import type { Pin } from './pin';

const LISBON = { lat: 38.71, lng: -9.14 };
const CLUSTER = { ...LISBON, id: getQuadkey(LISBON, 12), count: 4, bounds: getPointBounds(LISBON), pin: null };

const createItem = (id: string, position = LISBON) => createPinItem({ id, ...position } as Pin);

test('a cluster gives way to the pins when the device has all of its places', () => {
  const localItems = times(CLUSTER.count, (index) => createItem(`place${index}`));
  expect(mergeOfflineItems([CLUSTER], localItems)).toEqual(localItems);
});

test('a cluster with more places than the device has replaces only the pins inside it', () => {
  const outsideItem = createItem('outside', { lat: 41.15, lng: -8.61 });
  expect(mergeOfflineItems([CLUSTER], [createItem('inside'), outsideItem])).toEqual([outsideItem, CLUSTER]);
});

test('the copy on the device replaces the pin of the same place in a cell', () => {
  const movedItem = createItem('place', { lat: 38.72, lng: -9.14 });
  expect(mergeOfflineItems([createItem('place')], [movedItem])).toEqual([movedItem]);
});
