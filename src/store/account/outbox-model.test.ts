import fc from 'fast-check';
import { get, uniq } from 'lodash-es';
import { ENVIRONMENT_STEPS, runPendingWork } from '../../../test/support/simulation/environment-steps';
import { Model } from '../../../test/support/simulation/model';
import { getPlaceVersion, PLACE_STEPS } from '../../../test/support/simulation/place-steps';
import { RECORD_STEPS, VALUE_FIELDS } from '../../../test/support/simulation/record-steps';
import { USER_IDS } from '../../../test/support/simulation/simulated-phone';

jest.mock('firebase/firestore', () => jest.requireActual('../../../test/support/simulation/fake-firestore'));

// Jitter would make a run differ from its replay.
jest.mock('../core/backoff', () => ({ getBackoffDelayMs: (failureCount) => 2000 * failureCount }));

const STEPS = { ...RECORD_STEPS, ...PLACE_STEPS, ...ENVIRONMENT_STEPS };
const STEP_WEIGHTS = { answerRequests: 10, loseReply: 3, scheduleKill: 3, toggleSave: 2, changeNetwork: 2 };

const stepNameArbitrary = fc.oneof(
  ...Object.keys(STEPS).map((name) => ({ arbitrary: fc.constant(name), weight: STEP_WEIGHTS[name] ?? 1 })),
);
const runArbitrary = fc.array(fc.tuple(stepNameArbitrary, fc.nat(119)), { maxLength: 70, size: 'max' });

async function finishWork({ phone }: Model, userId: string) {
  phone.restart(userId);
  await phone.answerRequests();
  // A transaction that met a conflict is waiting for its backoff.
  phone.scope.outbox.list().forEach(phone.scope.outbox.retry);
  await phone.answerRequests();
  phone.connection.sendSnapshots();
}

function expectRecordsKept({ phone: { server, scope }, records }: Model) {
  for (const [path, allowedValues] of records.statesByKey) {
    const [kind, id] = path.split('/');
    if (!id.startsWith(scope.userId)) continue;
    const serverValue = get(server.documents.get(path), VALUE_FIELDS[kind], null);
    expect(allowedValues).toContain(serverValue);
    expect(get(scope[kind].get(id), VALUE_FIELDS[kind], null)).toBe(serverValue);
  }
}

function expectPlacesKept(model: Model) {
  const { server, scope } = model.phone;
  for (const { id } of model.placeHistories.filter((place) => place.ownerId === scope.userId)) {
    const [draft, published] = [scope.drafts.get(id)?.values, server.getPublishedPlace(id)].map((place) =>
      place ? getPlaceVersion(model, place) : null,
    );
    expect(model.places.statesByKey.get(id)).toContainEqual({ draft, published });
    expect(`${draft} ${published}`).not.toContain('MISSING');
  }
}

function expectNothingDoubled({ phone: { server, scope }, storedUploads }: Model) {
  const placePaths = server.listPaths('places/').filter((path) => server.documents.get(path).ownerId === scope.userId);
  expect(placePaths).toHaveLength(server.documents.get(`quotas/${scope.userId}`)?.placeCount ?? 0);
  const uploadedPaths = [...storedUploads.values()];
  expect(uploadedPaths).toEqual(uniq(uploadedPaths));
}

async function expectNoFilesLeftAfterDiscard({ phone, storedUploads }: Model) {
  const { server, scope } = phone;
  for (const draft of scope.drafts.list()) scope.drafts.discardDraft(draft.id);
  await phone.answerRequests();
  const ownUploads = [...storedUploads].filter(([, path]) => path.startsWith(`accounts/${scope.userId}/`));
  expect(ownUploads.filter(([url]) => server.media.has(url) && !server.publishedUrls.has(url))).toEqual([]);
  expect(ownUploads.filter(([, path]) => phone.files.has(path))).toEqual([]);
  expect(scope.uploads.list()).toEqual([]);
}

test('1,000 random runs lose nothing, double nothing and send nothing as another user', async () => {
  const property = fc.asyncProperty(runArbitrary, async (steps) => {
    jest.useFakeTimers({ now: Date.UTC(2026, 0, 1) });
    const model = new Model();
    for (const [name, choice] of steps) {
      await STEPS[name](model, choice);
      await runPendingWork(model);
    }

    model.phone.setOnline(true);
    for (const userId of USER_IDS) {
      await finishWork(model, userId);
      expect(model.phone.scope.outbox.list()).toEqual([]);
      expectRecordsKept(model);
      expectPlacesKept(model);
      expectNothingDoubled(model);
      await expectNoFilesLeftAfterDiscard(model);
    }
    expect(model.phone.refusalCodes).toEqual([]);
    expect(model.phone.server.foreignWritePaths).toEqual([]);
  });
  await fc.assert(property, { seed: 1, numRuns: 1000 });
});
