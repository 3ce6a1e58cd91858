import { TILE_KEY_LEVELS } from '@domain/place-index-fields';
import { pickBy } from 'lodash-es';
import { readdirSync } from 'node:fs';
import { isQueryIndexed } from '../../../test/support/firestore-indexes';
import { orderBy, query, where } from '../../../test/support/query-recorder';
import { RECORD_SCHEMAS } from '../api/account-records';

jest.mock('firebase/firestore', () => jest.requireActual('../../../test/support/query-recorder'));

const BOX = { west: 0, south: 0, east: 1, north: 1 };
const FILTERS = [[], ['nature', 'stay']].flatMap((categories) => [null, 'quiet'].map((mood) => ({ categories, mood })));
const TILE_SCOPES = Object.keys(TILE_KEY_LEVELS).map((name) => ({ tiles: { name, quadkeys: ['0'] } }));

/** For each query builder, the arguments after `firestore` that produce each of its shapes. */
const SAMPLE_ARGUMENTS = {
  queryOwnedDocuments: Object.keys(RECORD_SCHEMAS).map((collectionName) => [collectionName, 'ana']),
  queryFollows: ['followerId', 'followeeId'].map((field) => [field, 'ana']),
  queryUsersByText: [['ana k']],
  queryFeed: [['ana']],
  queryActivity: [['ana']],
  queryModerationCases: [[]],
  queryModerationLog: [[]],
  queryFeedback: [[]],
  queryPlacesInRange: FILTERS.map((filter) => [{ start: '0', end: '1' }, filter]),
  queryPlacesInBox: FILTERS.map((filter) => [BOX, filter]),
  queryFeedInBox: [['ana', BOX]],
  queryPlacesByTitlePrefix: [['lodz']],
  queryPlacesByText: [{}, { isPopular: true }, ...TILE_SCOPES].map((scope) => ['alt markt', scope]),
  queryMostSavedInRegion: [[['0']]],
  queryPlacesByOwner: [true, false].map((includesHidden) => ['ana', includesHidden]),
  queryPhotos: [['place']],
  queryNotes: [['place']],
};

const modules = readdirSync(__dirname)
  .filter((fileName) => !fileName.endsWith('.test.ts'))
  .map((fileName) => jest.requireActual(`./${fileName}`));
const builders = pickBy(Object.assign({}, ...modules), (_, name) => name !== 'createSearchFilter');

test('every query builder has sample arguments', () => {
  expect(Object.keys(SAMPLE_ARGUMENTS).sort()).toEqual(Object.keys(builders).sort());
});

test.each(Object.entries(SAMPLE_ARGUMENTS))('%s has an index for each of its shapes', (name, argumentLists) => {
  const shapes = argumentLists.flatMap((argumentList) => builders[name](null, ...argumentList));
  expect(shapes).not.toEqual([]);
  expect(shapes.filter((shape) => !isQueryIndexed(shape))).toEqual([]);
});

test.each([
  ['a sort that no composite index has', query('places', where('status', '=='), orderBy('saveCount'))],
  ['the opposite sort direction', query('follows', where('followerId', '=='), orderBy('createdAt'))],
  ['an extra filter', query('places', where('status', '=='), where('city', '=='), where('geohash', '>='))],
  ['a filter on an exempt field', query('places', where('story', '=='))],
  ['a filter inside an exempt map', query('places', where('cover.url', '=='))],
])('the check refuses %s', (_description, [shape]) => {
  expect(isQueryIndexed(shape)).toBe(false);
});
