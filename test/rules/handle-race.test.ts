import { doc, getDocFromServer } from 'firebase/firestore';
import { createSignUpDocuments } from './support/fixtures';
import { createWriteRequest, getOutcome } from './support/requests';
import { RulesDatabase } from './support/rules-database';

const USER_IDS = ['first', 'second'];

let database;
let outcomes;

function signUpUser(userId) {
  const sendRequest = createWriteRequest(createSignUpDocuments(userId, 'ana_k'));
  return getOutcome(sendRequest(database.getClient(userId)));
}

async function readData(path) {
  return (await getDocFromServer(doc(database.getClient(null), path))).data();
}

beforeAll(async () => {
  database = await RulesDatabase.open('handle-race');
  await database.resetDocuments();
  outcomes = await Promise.all(USER_IDS.map(signUpUser));
});
afterAll(() => database.close());

describe('two concurrent sign-ups with one handle', () => {
  test('exactly one is allowed', () => {
    expect(outcomes.toSorted()).toEqual(['allowed', 'denied']);
  });

  test('the handle points at the allowed user', async () => {
    expect(await readData('handles/ana_k')).toEqual({ userId: USER_IDS[outcomes.indexOf('allowed')] });
  });

  test('the denied user has no profile', async () => {
    expect(await readData(`users/${USER_IDS[outcomes.indexOf('denied')]}`)).toBeUndefined();
  });
});
