import { createRecordTable } from '@/services/storage/record-table';
import { map, mapValues, omit, uniq } from 'lodash-es';
import { listFixtureRecords } from '../../../test/support/simulation/fixture-mmkv';
import { SimulatedPhone } from '../../../test/support/simulation/simulated-phone';
import fixture from '../../../test/support/stored-format-1.json';
import { createStoredState } from '../core/stored-state';

jest.mock('firebase/firestore', () => jest.requireActual('../../../test/support/simulation/fake-firestore'));
// These spies list the tables and states that a scope opens, so that a new one cannot be left out of the fixture.
jest.mock('@/services/storage/record-table', () => ({
  createRecordTable: jest.fn(jest.requireActual('@/services/storage/record-table').createRecordTable),
}));
jest.mock('../core/stored-state', () => ({
  createStoredState: jest.fn(jest.requireActual('../core/stored-state').createStoredState),
}));

const FIXTURE_VALUES = mapValues(fixture['account-ana'], 'value');
/** A start ends the backoff of the first entry. */
const EXPECTED_VALUES = {
  ...FIXTURE_VALUES,
  'outbox/1': { ...FIXTURE_VALUES['outbox/1'], failureCode: null, retryAt: 0 },
};

/** What `factory` has returned, by the name that was passed to it. */
function getResultsByName(factory: unknown) {
  const { calls, results } = (factory as jest.Mock).mock;
  return Object.fromEntries(calls.map(([, name], index) => [name, results[index].value]));
}

function startPhone(replacedRecords: Record<string, string> = {}) {
  const phone = new SimulatedPhone();
  const records = [...listFixtureRecords('account-ana'), ...Object.entries(replacedRecords)];
  for (const [key, json] of records) phone.getRecords('ana').set(key, json);
  jest.clearAllMocks();
  phone.restart();
  return phone;
}

/** Every record that the scope's tables and states can read, by storage key. */
function readAllValues() {
  const values = {};
  for (const [name, store] of Object.entries(getResultsByName(createStoredState))) {
    values[`state/${name}`] = store.getState();
  }
  for (const [name, table] of Object.entries(omit(getResultsByName(createRecordTable), 'state'))) {
    for (const id of table.listIds()) values[`${name}/${encodeURIComponent(id)}`] = table.get(id);
  }
  return values;
}

beforeEach(() => jest.useFakeTimers());

test('every record of format 1 is read whole', () => {
  startPhone();
  expect(readAllValues()).toEqual(EXPECTED_VALUES);
});

test('the fixture has a record for every table', () => {
  startPhone();
  const fixtureTableNames = uniq(Object.keys(FIXTURE_VALUES).map((key) => key.split('/')[0]));
  expect(fixtureTableNames.sort()).toEqual(Object.keys(getResultsByName(createRecordTable)).sort());
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value of the wrong type', '{"version":1,"value":[true]}'],
  ['an unknown version', '{"version":0,"value":{}}'],
])('%s in any one record costs only that record', (_description, damagedJson) => {
  for (const key of Object.keys(FIXTURE_VALUES)) {
    startPhone({ [key]: damagedJson });
    expect(omit(readAllValues(), [key])).toEqual(omit(EXPECTED_VALUES, [key]));
  }
});

test('a damaged key costs no record', () => {
  startPhone({ 'outbox/%E0%': '' });
  expect(readAllValues()).toEqual(EXPECTED_VALUES);
});

test('the entries after a damaged outbox entry are sent', async () => {
  const phone = startPhone({ 'outbox/1': '{' });
  await phone.answerRequests();
  expect(phone.server.listPaths('follows/')).toEqual(['follows/ana_dora']);
  expect(map(phone.scope.outbox.list(), 'operation.kind')).toEqual([]);
});

test('a cached cell that does not decode is left out of the map', () => {
  const { scope } = startPhone({ 'cells/1': '{"version":1,"value":{"storedAt":0,"content":"[{"}}' });
  scope.cellSubscriptions.watchCells(['1', '2']);
  expect(scope.cellSubscriptions.cells.getState()).toEqual({ 2: {} });
});

test('a cell from the server that does not decode is empty', () => {
  const { scope, server, connection } = startPhone();
  server.documents.set('mapCells/3', { content: '[{' });
  scope.cellSubscriptions.watchCells(['3']);
  connection.sendSnapshots();
  expect(scope.cellSubscriptions.cells.getState()).toEqual({ 3: {} });
});
