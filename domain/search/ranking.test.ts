import { map } from 'lodash-es';
import type { Place } from '../schemas/place';
import { getSearchQueryStatus, rankPlaces } from './ranking';

const CENTER = { lat: 38.71, lng: -9.14 };

const createPlace = (id: string, overrides: Partial<Place> = {}) =>
  ({ id, ...CENTER, title: 'Porto Cafe', city: 'Lisbon', area: '', saveCount: 0, ...overrides }) as Place;
const listRankedIds = (places: Place[]) => map(rankPlaces(places, 'porto', CENTER), 'id');

test.each([
  ['a nearer place', {}, { lat: 39 }],
  ['a more saved place', { saveCount: 10 }, {}],
  ['an exact title', { title: 'Pôrto' }, {}],
  ['a match in the title', {}, { title: 'Cafe', city: 'Porto' }],
])('%s ranks first', (_description, betterFields, worseFields) => {
  const places = [createPlace('worse', worseFields), createPlace('better', betterFields)];
  expect(listRankedIds(places)).toEqual(['better', 'worse']);
});

test('a place that two queries returned is listed once', () => {
  expect(listRankedIds([createPlace('place'), createPlace('place')])).toEqual(['place']);
});

test('a candidate that does not match is dropped', () => {
  expect(listRankedIds([createPlace('place', { title: 'Portal' })])).toEqual([]);
});

test.each([
  ['a', 'too_short'],
  ['?!', 'too_short'],
  ['Łó', 'valid'],
  ['a'.repeat(101), 'too_long'],
])('the query "%s" is %s', (query, expectedStatus) => {
  expect(getSearchQueryStatus(query)).toBe(expectedStatus);
});
