import { where } from 'firebase/firestore';
import { createPlace, createUser, type Documents, FUTURE_TIME, SERVER_TIME } from '../support/fixtures';
import { createDeleteRequest, createListRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied } from '../support/rule-case';
import { BLOCK, FOLLOW, READ_MARK, varyWrite, VISIT } from '../support/writes';

function createBlock(ownerId: string, blockedId: string): Documents {
  return { [`blocks/${ownerId}_${blockedId}`]: { ...BLOCK.data, ownerId, blockedId } };
}

export const PEOPLE_CASES: CaseTable = {
  follows: [
    expectAllowed('delete of a missing own follow', { request: createDeleteRequest(FOLLOW.path) }),
    expectDenied('delete to the followee', { userId: 'author', request: createDeleteRequest(FOLLOW.path) }),
    expectDenied(
      'a follow of oneself',
      varyWrite(FOLLOW, { path: 'follows/owner_owner', data: { followeeId: 'owner' } }),
    ),
    expectDenied('a followId that does not match followeeId', varyWrite(FOLLOW, { path: 'follows/owner_stranger' })),
    expectDenied('a follow of a missing user', varyWrite(FOLLOW, { stored: { 'users/author': null } })),
    expectDenied(
      'a follow of a user who is not public',
      varyWrite(FOLLOW, { stored: { 'users/author': createUser('author', { isPublic: false }) } }),
    ),
    expectDenied('a follow of a blocked user', varyWrite(FOLLOW, { stored: createBlock('owner', 'author') })),
    expectDenied('a follow by a blocked user', varyWrite(FOLLOW, { stored: createBlock('author', 'owner') })),
  ],
  blocks: [
    expectDenied('a block of oneself', varyWrite(BLOCK, { path: 'blocks/owner_owner', data: { blockedId: 'owner' } })),
    expectDenied('a blockId that does not match blockedId', varyWrite(BLOCK, { path: 'blocks/owner_author' })),
    expectDenied('a malformed blockedId', varyWrite(BLOCK, { path: 'blocks/owner_a_b', data: { blockedId: 'a_b' } })),
    expectDenied('a list of those who block the caller', {
      request: createListRequest('blocks', where('blockedId', '==', 'owner')),
    }),
  ],
  visits: [
    expectAllowed(
      'a private visit by a user whom the owner of the place blocks',
      varyWrite(VISIT, { data: { verdict: null }, stored: createBlock('author', 'owner') }),
    ),
    expectDenied(
      'a shared visit by a user whom the owner of the place blocks',
      varyWrite(VISIT, { stored: createBlock('author', 'owner') }),
    ),
    expectAllowed(
      'a shared visit by a user who blocks the owner of the place',
      varyWrite(VISIT, { stored: createBlock('owner', 'author') }),
    ),
    expectDenied(
      'a visit to a hidden place',
      varyWrite(VISIT, { stored: { 'places/other': createPlace('author', { status: 'hidden' }) } }),
    ),
    expectDenied('a visit to a missing place', varyWrite(VISIT, { stored: { 'places/other': null } })),
    expectDenied('a visitId that does not match placeId', varyWrite(VISIT, { path: 'visits/owner_own' })),
    expectDenied('a list of the visits to an own place', {
      request: createListRequest('visits', where('placeId', '==', 'own')),
    }),
  ],
  readMarks: [
    expectAllowed('activityReadAt at the server time', varyWrite(READ_MARK, { data: { activityReadAt: SERVER_TIME } })),
    expectDenied('activityReadAt in the future', varyWrite(READ_MARK, { data: { activityReadAt: FUTURE_TIME } })),
    expectDenied('the ownerId of another user', varyWrite(READ_MARK, { data: { ownerId: 'stranger' } })),
  ],
};
