import { MAX_PHOTOS } from '@domain/limits';
import { mapValues } from 'lodash-es';
import { createPhotos, PLACE_EDITABLE_FIELDS } from '../support/fixtures';
import { createDeleteRequest, createWriteRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied } from '../support/rule-case';
import { EDITED_PLACE, PHOTO, varyWrite } from '../support/writes';

const EDIT_TO_ONE_PHOTO = createWriteRequest(
  { ...mapValues(createPhotos('own', MAX_PHOTOS), () => null), ...createPhotos('own', 1) },
  { 'places/own': { ...PLACE_EDITABLE_FIELDS, photoCount: 1 } },
);

export const PHOTO_CASES: CaseTable = {
  photos: [
    expectAllowed('an edit that deletes the photos past photoCount', {
      stored: createPhotos('own', MAX_PHOTOS),
      request: EDIT_TO_ONE_PHOTO,
    }),
    expectAllowed('an edit that deletes missing photos', { request: EDIT_TO_ONE_PHOTO }),
    expectDenied('a photo without a write of its place', { request: createWriteRequest(createPhotos('own', 1)) }),
    expectDenied('a deletion without a write of its place', { request: createDeleteRequest('photos/own_2') }),
    expectDenied('the deletion of a photo within photoCount', {
      request: createWriteRequest({ ...EDITED_PLACE, 'photos/own_1': null }),
    }),
    expectDenied('the deletion of a photo from the place of another user', {
      request: createWriteRequest({ ...EDITED_PLACE, 'photos/other_2': null }),
    }),
    expectDenied(
      'a photo on the place of another user',
      varyWrite(PHOTO, { path: 'photos/other_0', data: { placeId: 'other' } }),
    ),
    expectDenied('a photo with the ownerId of another user', varyWrite(PHOTO, { data: { ownerId: 'author' } })),
    expectDenied('a photoId that does not match order', varyWrite(PHOTO, { path: 'photos/own_1' })),
    ...[-1, 0.5, PLACE_EDITABLE_FIELDS.photoCount].map((order) =>
      expectDenied(`a photo with order ${order}`, varyWrite(PHOTO, { path: `photos/own_${order}`, data: { order } })),
    ),
  ],
};
