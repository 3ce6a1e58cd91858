import type { Operation } from '@/services/outbox/operation';
import { SEND_DELAY_MS } from '@/store/account/outbox';
import { submitNewPlace } from '../../../test/support/place-drafts';
import { SimulatedPhone } from '../../../test/support/simulation/simulated-phone';
import { createCollection, savePlace, unsavePlace } from '../actions/saved';

jest.mock('firebase/firestore', () => jest.requireActual('../../../test/support/simulation/fake-firestore'));

const PLACE = { id: 'park', title: 'Park' };

let phone: SimulatedPhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new SimulatedPhone();
});

async function listRequestKindsAfter(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  return phone.connection.listRequests().map((request) => request.kind);
}

async function loseNextWrite() {
  (await phone.answerRequests('mutation')).finish('request_lost');
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
}

test('a later change to a document merges into its waiting entry', () => {
  savePlace(phone.scope, PLACE);
  unsavePlace(phone.scope, PLACE, 'ana_default');
  expect(phone.scope.outbox.list()).toMatchObject([{ operation: { record: null } }]);
});

test('a change to a document that is in flight waits in a new entry', async () => {
  savePlace(phone.scope, PLACE);
  await phone.answerRequests('mutation');
  unsavePlace(phone.scope, PLACE, 'ana_default');
  expect(phone.scope.outbox.list()).toHaveLength(2);
  expect(await listRequestKindsAfter(SEND_DELAY_MS)).toEqual(['mutation']);
});

test('a save does not wait for an upload', async () => {
  submitNewPlace(phone.scope);
  savePlace(phone.scope, PLACE);
  expect((await listRequestKindsAfter(SEND_DELAY_MS)).sort()).toEqual(['mutation', 'upload']);
});

test('a lost request is sent again after its backoff', async () => {
  createCollection(phone.scope, 'Weekend');
  await loseNextWrite();
  expect(await listRequestKindsAfter(900)).toEqual([]);
  expect(await listRequestKindsAfter(1200)).toEqual(['mutation']);
});

test('a reconnect skips the backoff', async () => {
  createCollection(phone.scope, 'Weekend');
  await loseNextWrite();
  phone.setOnline(false);
  phone.setOnline(true);
  expect(await listRequestKindsAfter(SEND_DELAY_MS)).toEqual(['mutation']);
});

test('a sent change stays visible before the listener reports it', async () => {
  savePlace(phone.scope, PLACE);
  await phone.answerRequests();
  expect(phone.scope.outbox.list()).toEqual([]);
  expect(phone.scope.savedPlaces.list()).toMatchObject([{ placeId: PLACE.id }]);
});

test('an operation that a restart could not read is not accepted', () => {
  const operation: Operation = { kind: 'savedPlaceOrder', id: 'ana_default_park', order: NaN };
  expect(() => phone.scope.outbox.enqueue(operation, PLACE.title)).toThrow();
});
