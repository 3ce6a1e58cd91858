import type { Services } from '@/services/contracts/services';
import { watchSignedInUser } from '@/services/firebase/auth';
import { setMaxListeners } from 'node:events';
import { FakeConnection } from '../../test/support/simulation/fake-connection';
import { FakeServer } from '../../test/support/simulation/fake-server';
import fixture from '../../test/support/stored-format-1.json';
import { type Session, startSession } from './session';
import { useOpenPicker } from './use-open-picker';
import { usePreferences } from './use-preferences';
import { useSignInRequest } from './use-sign-in-request';
import { useStoredAccounts } from './use-stored-accounts';
import { useTipState } from './use-tip-state';

jest.mock('firebase/firestore', () => jest.requireActual('../../test/support/simulation/fake-firestore'));
jest.mock('react-native-mmkv', () => jest.requireActual('../../test/support/simulation/fixture-mmkv'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/services/device/image-cache', () => ({}));
jest.mock('@/services/device/network', () => ({ watchNetwork: () => jest.fn() }));
jest.mock('@/services/firebase/auth', () => ({ watchSignedInUser: jest.fn(() => jest.fn()) }));

// Node warns of a leak at 10 listeners on the signal of a scope.
setMaxListeners(100);

let session: Session;

function reportSignedInUser(userId: string | null) {
  const [, onChange] = jest.mocked(watchSignedInUser).mock.lastCall;
  onChange(userId);
}

beforeEach(() => {
  jest.useFakeTimers();
  session = startSession({ firebase: { firestore: new FakeConnection(new FakeServer()) } } as unknown as Services);
});

afterEach(() => {
  reportSignedInUser('ana');
  session.stop();
});

test.each([
  ['preferences', usePreferences],
  ['openPicker', useOpenPicker],
  ['tips', useTipState],
  ['signInRequest', useSignInRequest],
  ['storedAccounts', useStoredAccounts],
])('the device state "%s" of format 1 is read whole', (name, store) => {
  expect(store.getState()).toEqual(fixture.device[`state/${name}`].value);
});

test('the last account opens before Firebase Auth answers', () => {
  expect(session.state.getState().scope.profile.getState().user).toMatchObject({ handle: 'ana' });
});

test('Firebase Auth confirming the last account keeps its scope', () => {
  const { scope } = session.state.getState();
  reportSignedInUser('ana');
  expect(session.state.getState().scope).toBe(scope);
});

test('a switch ends the scope of the previous account', () => {
  const { scope } = session.state.getState();
  reportSignedInUser('ben');
  expect(scope.signal.aborted).toBe(true);
});

test.each(['ben', null])('the user %s sees nothing of the previous account', (userId) => {
  reportSignedInUser(userId);
  const { outbox, drafts, savedPlaces, offlineAreas, caches, feed, recentSearches } = session.state.getState().scope;
  expect([outbox, drafts, savedPlaces, offlineAreas, caches.places].flatMap((table) => table.list())).toEqual([]);
  expect([...feed.state.getState().items, ...recentSearches.getState().queries]).toEqual([]);
});
