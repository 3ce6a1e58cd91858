import { createPinItem, subtractPins } from './map-items';

const PIN = {
  id: 'a',
  ownerId: 'o',
  title: 'A',
  lat: 1,
  lng: 1,
  category: 'nature' as const,
  tags: [],
  thumbnailUrl: 'u',
};
const CLUSTER = { id: '0', lat: 1, lng: 1, count: 5, pin: null, bounds: { west: 0, south: 0, east: 2, north: 2 } };

test('a subtracted pin is removed, and a neighbour on its spot stays', () => {
  const neighbour = createPinItem({ ...PIN, id: 'b' });
  expect(subtractPins([createPinItem(PIN), neighbour], [PIN])).toEqual([neighbour]);
});

test('a subtracted pin lowers the count of the cluster that contains it', () => {
  expect(subtractPins([CLUSTER], [PIN, { ...PIN, id: 'outside', lat: 3 }])).toEqual([{ ...CLUSTER, count: 4 }]);
});

test('a subtracted pin that has its own item leaves the cluster around it as it is', () => {
  expect(subtractPins([CLUSTER, createPinItem(PIN)], [PIN])).toEqual([CLUSTER]);
});
