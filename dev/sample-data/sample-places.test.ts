import { containsPoint } from '@domain/geo/bounds';
import { idSchema } from '@domain/schemas/fields';
import { MOODS, placeContentSchema } from '@domain/schemas/place';
import { countBy } from 'lodash-es';
import { SAMPLE_PLACES } from './sample-places';

const STREET_DATA_BOUNDS = { west: -56.33, south: -34.95, east: -55.99, north: -34.82 };

test('placeContentSchema accepts every place without changing it', () => {
  expect(SAMPLE_PLACES).toMatchObject(SAMPLE_PLACES.map((place) => placeContentSchema.parse(place)));
});

test('every place id is valid', () => {
  expect(SAMPLE_PLACES.filter(({ id }) => !idSchema.safeParse(id).success)).toEqual([]);
});

test('every place has a mood', () => {
  expect(SAMPLE_PLACES.filter(({ tags }) => !MOODS.some((mood) => tags.includes(mood)))).toEqual([]);
});

test('every café and stay says that it is invented', () => {
  const businesses = SAMPLE_PLACES.filter(({ category }) => category === 'cafe_bar' || category === 'stay');
  expect(businesses.filter(({ story }) => !story.includes('invented'))).toEqual([]);
});

test('every Montevideo place lies inside the street data', () => {
  const places = SAMPLE_PLACES.filter(({ city }) => city === 'Montevideo');
  expect(places.filter((place) => !containsPoint(STREET_DATA_BOUNDS, place))).toEqual([]);
});

test('four places share one position', () => {
  expect(Object.values(countBy(SAMPLE_PLACES, ({ lat, lng }) => `${lat},${lng}`))).toContain(4);
});

test('one place lies on each side of the antimeridian', () => {
  const places = SAMPLE_PLACES.filter(({ lng }) => Math.abs(lng) > 179.5);
  expect(places.map(({ lng }) => Math.sign(lng))).toEqual([1, -1]);
});
