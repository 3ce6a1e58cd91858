import { MAX_PHOTOS, MAX_TAGS, TEXT_LIMITS } from '@domain/limits';
import { foldText } from '@domain/text/fold';
import {
  and,
  collection,
  collectionGroup,
  getCountFromServer,
  getDocsFromServer,
  or,
  query,
  where,
} from 'firebase/firestore';
import { range } from 'lodash-es';
import { createPhotos, createPlace, createQuota, IMAGE, PLACE_EDITABLE_FIELDS, SERVER_TIME } from '../support/fixtures';
import { createGetRequest, createListRequest, createWriteRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied } from '../support/rule-case';
import { NEW_PLACE, PLACE_DELETION, PLACE_EDIT, varyWrite } from '../support/writes';

const HIDDEN_PLACE = { 'places/own': createPlace('owner', { status: 'hidden', hiddenReasons: ['reports'] }) };
const DELETED_PLACE = { 'places/own': createPlace('owner', { status: 'deleted' }) };
const TOMBSTONE = { 'places/new': { status: 'deleted' } };

const PUBLISHED_FILTER = where('status', '==', 'published');
const SEARCH_FILTER = and(
  PUBLISHED_FILTER,
  or(where('searchTerms.lodz', '==', true), where('searchTerms.courtyar', '==', true)),
);

/** U+FDFA has the longest decomposition in Unicode. */
const LONGEST_FOLDED_TITLE = foldText('\uFDFA'.repeat(TEXT_LIMITS.title.max));
const LONGEST_URL = IMAGE.url.padEnd(TEXT_LIMITS.mediaUrl.max, 'a');
const LARGEST_IMAGE = { ...IMAGE, url: LONGEST_URL, thumbnailUrl: LONGEST_URL };
const LARGEST_FIELDS = {
  ...PLACE_EDITABLE_FIELDS,
  title: '😀'.repeat(TEXT_LIMITS.title.max),
  titleFolded: LONGEST_FOLDED_TITLE,
  story: '😀'.repeat(TEXT_LIMITS.story.max),
  city: '😀'.repeat(TEXT_LIMITS.city.max),
  area: '😀'.repeat(TEXT_LIMITS.area.max),
  tags: range(MAX_TAGS).map((index) => index + '😀'.repeat(TEXT_LIMITS.tag.max - 1)),
  cover: LARGEST_IMAGE,
  photoCount: MAX_PHOTOS,
};

export const PLACE_CASES: CaseTable = {
  places: [
    expectAllowed('the largest publication within the expression and look-up limits', {
      request: createWriteRequest({
        'places/new': createPlace('owner', LARGEST_FIELDS),
        ...createPhotos('new', MAX_PHOTOS, LARGEST_IMAGE),
        'quotas/owner': createQuota('new'),
      }),
    }),
    expectAllowed('the largest edit within the expression and look-up limits', {
      stored: createPhotos('own', MAX_PHOTOS),
      request: createWriteRequest(createPhotos('own', MAX_PHOTOS, LARGEST_IMAGE), { 'places/own': LARGEST_FIELDS }),
    }),

    expectAllowed('an empty titleFolded', varyWrite(NEW_PLACE, { data: { titleFolded: '' } })),
    expectAllowed('a titleFolded of length 1500', varyWrite(NEW_PLACE, { data: { titleFolded: 'a'.repeat(1500) } })),
    expectDenied('a titleFolded of length 1501', varyWrite(NEW_PLACE, { data: { titleFolded: 'a'.repeat(1501) } })),
    ...['u3jjjm2w0', 'u3jjjm2w0dd', 'u3jjjm2w0a'].map((geohash) =>
      expectDenied(`the geohash ${geohash}`, varyWrite(NEW_PLACE, { data: { geohash } })),
    ),
    expectAllowed('a photoCount of 1', varyWrite(NEW_PLACE, { data: { photoCount: 1 } })),
    ...[0, 1.5, MAX_PHOTOS + 1].map((photoCount) =>
      expectDenied(`a photoCount of ${photoCount}`, varyWrite(NEW_PLACE, { data: { photoCount } })),
    ),
    expectDenied('duplicate tags', varyWrite(NEW_PLACE, { data: { tags: ['quiet', 'quiet'] } })),
    expectDenied('a cover with an extra key', varyWrite(NEW_PLACE, { data: { cover: { ...IMAGE, id: 'extra' } } })),
    expectDenied('a new place with the ownerId of another user', varyWrite(NEW_PLACE, { data: { ownerId: 'author' } })),
    ...['draft', 'hidden'].map((status) =>
      expectDenied(`a new place with the status ${status}`, varyWrite(NEW_PLACE, { data: { status } })),
    ),
    expectDenied('a placeId that contains the id separator', {
      request: createWriteRequest({ 'places/a_b': createPlace('owner'), 'quotas/owner': createQuota('a_b') }),
    }),

    expectAllowed('an edit of a hidden place', varyWrite(PLACE_EDIT, { stored: HIDDEN_PLACE })),
    expectDenied(
      'an edit that unhides',
      varyWrite(PLACE_EDIT, { data: { status: 'published' }, stored: HIDDEN_PLACE }),
    ),
    expectDenied(
      'an edit that removes hiddenReasons',
      varyWrite(PLACE_EDIT, { data: { hiddenReasons: undefined }, stored: HIDDEN_PLACE }),
    ),
    expectDenied('a change of ownerId', varyWrite(PLACE_EDIT, { data: { ownerId: 'author' } })),
    expectDenied('a change of createdAt', varyWrite(PLACE_EDIT, { data: { createdAt: SERVER_TIME } })),
    expectDenied('a change of status to hidden', varyWrite(PLACE_DELETION, { data: { status: 'hidden' } })),
    expectDenied('a deletion that also edits', varyWrite(PLACE_DELETION, { data: { title: 'Removed' } })),
    expectDenied('a repeated deletion', varyWrite(PLACE_DELETION, { stored: DELETED_PLACE })),
    expectDenied(
      'the restoration of a deleted place',
      varyWrite(PLACE_DELETION, { data: { status: 'published' }, stored: DELETED_PLACE }),
    ),
    ...['published', 'hidden', 'deleted'].map((status) =>
      expectDenied(
        `a new place under the id of a ${status} place`,
        varyWrite(NEW_PLACE, { stored: { 'places/new': createPlace('owner', { status }) } }),
      ),
    ),
    expectDenied('a new place under the id of a tombstone', varyWrite(NEW_PLACE, { stored: TOMBSTONE })),

    expectAllowed('get of a missing place to a guest', { userId: null, request: createGetRequest('places/missing') }),
    expectDenied('get of a tombstone to a user', { stored: TOMBSTONE, request: createGetRequest('places/new') }),
    expectAllowed('get of a tombstone to a moderator', {
      userId: 'moderator',
      stored: TOMBSTONE,
      request: createGetRequest('places/new'),
    }),
    expectDenied('a list without a filter', { request: createListRequest('places') }),
    expectDenied('a list of the places of another user without the status filter', {
      request: createListRequest('places', where('ownerId', '==', 'author')),
    }),
    expectAllowed('a list by geohash range, categories and mood', {
      userId: null,
      request: createListRequest(
        'places',
        PUBLISHED_FILTER,
        where('category', 'in', ['nature', 'corner']),
        where('tags', 'array-contains', 'quiet'),
        where('geohash', '>=', 'u3j'),
        where('geohash', '<', 'u3k'),
      ),
    }),
    expectAllowed('a search by terms', {
      userId: null,
      request: (firestore) => getDocsFromServer(query(collection(firestore, 'places'), SEARCH_FILTER)),
    }),
    expectAllowed('a count of published places', {
      userId: null,
      request: (firestore) => getCountFromServer(query(collection(firestore, 'places'), PUBLISHED_FILTER)),
    }),
    ...[null, 'owner', 'moderator'].map((userId) =>
      expectDenied(`a collection group query of notes to the ${userId ?? 'guest'}`, {
        userId,
        request: (firestore) =>
          getDocsFromServer(query(collectionGroup(firestore, 'notes'), where('authorId', '==', 'owner'))),
      }),
    ),
  ],
};
