import { and, collection, getDocsFromServer, limit, or, query, where } from 'firebase/firestore';
import { createSignUpDocuments, createUser, type Documents, SERVER_TIME } from '../support/fixtures';
import { createGetRequest, createListRequest, createWriteRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied, type Scenario } from '../support/rule-case';
import { BLOCK, COLLECTION, DEFAULT_COLLECTION, NEW_USER, PROFILE_EDIT, varyWrite } from '../support/writes';

const SIGN_UP = createSignUpDocuments('owner', 'ana_k');
const TAKEN_HANDLE = { 'handles/ana_k': { userId: 'stranger' } };
const PUBLIC_FILTER = where('isPublic', '==', true);
const SEARCH_FILTER = and(
  PUBLIC_FILTER,
  or(
    and(where('searchTerms.ana', '==', true), where('searchTerms.k', '==', true)),
    where('searchTerms.anak', '==', true),
  ),
);

function writeWithoutProfile(documents: Documents, stored?: Documents): Scenario {
  return { stored: { 'users/owner': null, ...stored }, request: createWriteRequest(documents) };
}

export const ACCOUNT_CASES: CaseTable = {
  users: [
    expectAllowed('get of a missing user to a guest', { userId: null, request: createGetRequest('users/missing') }),
    expectAllowed('a search by terms', {
      userId: null,
      request: (firestore) => getDocsFromServer(query(collection(firestore, 'users'), SEARCH_FILTER, limit(20))),
    }),
    expectAllowed('a list with limit 100', { request: createListRequest('users', PUBLIC_FILTER, limit(100)) }),
    expectDenied('a list with limit 101', { request: createListRequest('users', PUBLIC_FILTER, limit(101)) }),
    expectDenied('a list without a limit', { request: createListRequest('users', PUBLIC_FILTER) }),
    expectDenied('a list without the isPublic filter', { request: createListRequest('users', limit(20)) }),
    expectDenied('a user without a handle document', writeWithoutProfile({ 'users/owner': createUser('ana_k') })),
    expectDenied(
      'a user whose handle belongs to another user',
      writeWithoutProfile({ 'users/owner': createUser('ana_k') }, TAKEN_HANDLE),
    ),
    expectDenied('a user with an uppercase handle', varyWrite(NEW_USER, { data: { handle: 'Ana_K' } })),
    expectDenied('the profile of another user whose handle is still stored', {
      stored: { 'handles/ana_k': { userId: 'purged' } },
      request: createWriteRequest({ 'users/purged': createUser('ana_k') }),
    }),
    expectDenied('a userId that contains the id separator', {
      userId: 'owner_2',
      request: createWriteRequest({ 'users/owner_2': createUser('ana_k'), 'handles/ana_k': { userId: 'owner_2' } }),
    }),
    expectDenied('a change of handle', varyWrite(PROFILE_EDIT, { data: { handle: 'renamed' } })),
    ...['createdAt', 'rulesAcceptedAt'].map((key) =>
      expectDenied(`a change of ${key}`, varyWrite(PROFILE_EDIT, { data: { [key]: SERVER_TIME } })),
    ),
    expectDenied(
      'the removal of a server field',
      varyWrite(PROFILE_EDIT, {
        data: { isPublic: undefined },
        stored: { 'users/owner': createUser('owner', { isPublic: false }) },
      }),
    ),
  ],
  handles: [
    expectAllowed('get of a missing handle to a guest', { userId: null, request: createGetRequest('handles/free') }),
    expectDenied('a sign-up with a taken handle', writeWithoutProfile(SIGN_UP, TAKEN_HANDLE)),
    expectDenied('a handle without a user', writeWithoutProfile({ 'handles/ana_k': { userId: 'owner' } })),
    expectDenied('two handles in one sign-up', writeWithoutProfile({ ...SIGN_UP, 'handles/two': { userId: 'owner' } })),
    expectDenied('a second handle after sign-up', {
      request: createWriteRequest({ 'handles/two': { userId: 'owner' } }),
    }),
    expectDenied('a handle that the server released while the user still exists', {
      request: createWriteRequest({ 'handles/owner': { userId: 'owner' } }),
    }),
  ],
  collections: [
    expectDenied(
      'a second collection in the sign-up',
      writeWithoutProfile({ ...SIGN_UP, [COLLECTION.path]: COLLECTION.data }),
    ),
    expectDenied(
      'a renamed default collection in the sign-up',
      writeWithoutProfile({ ...SIGN_UP, [DEFAULT_COLLECTION.path]: { ...DEFAULT_COLLECTION.data, name: 'Mine' } }),
    ),
  ],
  blocks: [expectDenied('a block in the sign-up', writeWithoutProfile({ ...SIGN_UP, [BLOCK.path]: BLOCK.data }))],
};
