import { searchPlaces } from '@/services/api/place-search';
import { fetchNearbyPlaces, fetchPlacesInBounds } from '@/services/api/places-by-location';
import { getDistanceMeters } from '@domain/geo/point';
import { EMPTY_FILTER, matchesFilter, type PlaceFilter } from '@domain/map/filter';
import { CATEGORIES } from '@domain/schemas/place';
import { getDocsFromServer } from 'firebase/firestore';
import { map, sortBy, sumBy, times, uniq } from 'lodash-es';
import type { TestPlace } from '../support/client-documents';
import { readAllPages } from '../support/read-all-pages';
import { BulkProject } from './support/bulk-project';
import { writer } from './support/clients';
import { waitForFields } from './support/server-data';
import { TestDevice } from './support/test-device';

jest.mock('firebase/firestore', () => jest.requireActual('./support/spied-firestore'));

const CENTER = { lat: -49.35, lng: 70.22 };

async function countReads(read: () => Promise<unknown>): Promise<number> {
  const spy = jest.mocked(getDocsFromServer).mockClear();
  await read();
  return sumBy(await Promise.all(map(spy.mock.results, 'value')), 'size');
}

describe('search on the words that the server writes', () => {
  const CASES = [
    ['lodz', 'Łódź Courtyard'],
    ['courtyard', 'Łódź Courtyard'],
    ['courtyard lodz', 'Łódź Courtyard'],
    ['bens', "Ben's Kiosk"],
    ['ben’s', "Ben's Kiosk"],
    ['kiosk kerguelen', "Ben's Kiosk"],
    ['da lat', 'Đà Lạt'],
    ['kadikoy', 'Kadıköy'],
    ['aero', 'Ærø'],
    ['altmarkt', 'Alt-Markt'],
    ['alt markt', 'Alt-Markt'],
    ['横丁', '思い出横丁'],
  ];
  const places = new Map<string, TestPlace>();

  beforeAll(async () => {
    const owner = await writer.createUser();
    for (const title of uniq(map(CASES, 1))) {
      places.set(title, await writer.createPlace(owner.id, { ...CENTER, title, city: 'Kerguelen' }));
    }
    for (const { id } of places.values()) await waitForFields(`places/${id}`, { searchTerms: { kerguele: true } });
  });
  // Copies from earlier runs on the same emulators would fill the search's read limit.
  afterAll(() => Promise.all([...places.values()].map((place) => writer.deletePlace(place.id))));

  test.each(CASES)('"%s" finds "%s"', async (text, title) => {
    const results = await searchPlaces(new TestDevice().firebase, text, CENTER);
    expect(map(results, 'id')).toContain(places.get(title).id);
  });
});

describe('in a dense town', () => {
  const project = new BulkProject();
  const createClients = () => new TestDevice(() => project.createClients()).firebase;
  let townPlaces: TestPlace[];
  let islandPlaces: TestPlace[];

  beforeAll(async () => {
    townPlaces = await project.createPlaces(
      times(400, (index) => ({
        title: `Cafe ${index}`,
        lat: CENTER.lat + 0.003 * Math.sqrt(index) * Math.sin(index * 2.4),
        lng: CENTER.lng + 0.004 * Math.sqrt(index) * Math.cos(index * 2.4),
        category: CATEGORIES[index % CATEGORIES.length],
        tags: index % 3 === 0 ? ['quiet'] : [],
        isPopular: index % 10 === 0,
      })),
    );
    islandPlaces = await project.createPlaces(
      [179.99, -179.98].map((lng) => ({ title: 'Reef Cafe', lat: -16.8, lng })),
    );
  });

  test.each<PlaceFilter>([
    EMPTY_FILTER,
    { categories: ['nature', 'stay'], mood: null },
    { categories: [], mood: 'quiet' },
    { categories: ['corner'], mood: 'quiet' },
  ])('Near me lists every match within 5 km, nearest first: %j', async (filter) => {
    const getDistance = (place: TestPlace) => getDistanceMeters(CENTER, place);
    const matches = townPlaces.filter((place) => matchesFilter(place, filter) && getDistance(place) <= 5000);
    const pages = await readAllPages(await fetchNearbyPlaces(createClients(), CENTER, filter));
    expect(map(pages.flat(), 'id')).toEqual(map(sortBy(matches, getDistance), 'id'));
  });

  test('a box across 180° lists the places on both sides', async () => {
    const bounds = { west: 179.9, east: -179.9, south: -17, north: -16 };
    const pages = await readAllPages(await fetchPlacesInBounds(createClients(), bounds, EMPTY_FILTER));
    expect(map(pages.flat(), 'id')).toEqual(map(islandPlaces, 'id'));
  });

  test('a search with hundreds of matches reads 60 documents', async () => {
    expect(await countReads(() => searchPlaces(createClients(), 'cafe', CENTER))).toBe(60);
  });

  test('a search lists the few matches of the viewed area before hundreds elsewhere', async () => {
    const results = await searchPlaces(createClients(), 'cafe', { lat: -16.8, lng: 180 });
    expect(map(results.slice(0, 2), 'id')).toEqual(map(islandPlaces, 'id'));
  });
});
