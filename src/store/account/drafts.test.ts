import { SEND_DELAY_MS } from '@/store/account/outbox';
import { placeFormSchema } from '@domain/schemas/draft';
import {
  addDraft,
  storePhoto,
  submitDraft,
  submitNewPlace,
  VALID_DRAFT_VALUES,
} from '../../../test/support/place-drafts';
import { SimulatedPhone } from '../../../test/support/simulation/simulated-phone';
import { listPhotoFiles } from './photo-uploads';

jest.mock('firebase/firestore', () => jest.requireActual('../../../test/support/simulation/fake-firestore'));

let phone: SimulatedPhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new SimulatedPhone();
});

/** Publishes a place with one photo, and submits an edit that adds a second. */
async function submitEdit() {
  const { scope, server } = phone;
  const id = submitNewPlace(scope);
  await phone.answerRequests();
  const photos = [...server.getPublishedPlace(id).photos, storePhoto(scope, id)];
  scope.drafts.saveDraft({ id, isNew: false, values: { ...VALID_DRAFT_VALUES, photos } });
  submitDraft(scope, id);
  return id;
}

function discardSubmission(placeId: string) {
  phone.scope.drafts.withdrawSubmission(placeId);
  phone.scope.drafts.discardDraft(placeId);
}

test('a draft survives a kill and is not sent', async () => {
  const placeId = addDraft(phone.scope);
  phone.restart();
  await phone.answerRequests();
  expect(phone.scope.drafts.list()).toMatchObject([{ id: placeId }]);
  expect(phone.server.media.size).toBe(0);
});

test('a kill in the middle of Save leaves no draft beside the submission', () => {
  const placeId = addDraft(phone.scope);
  phone.killAfterWrites(1);
  submitDraft(phone.scope, placeId);
  phone.restart();
  expect(phone.scope.outbox.list()).toHaveLength(1);
  expect(phone.scope.drafts.list()).toEqual([]);
});

test('a refused place returns as a draft with its text and photos', async () => {
  const placeId = addDraft(phone.scope);
  const { values } = phone.scope.drafts.get(placeId);
  phone.server.refusesWrites = true;
  submitDraft(phone.scope, placeId);
  await phone.answerRequests();
  expect(phone.scope.drafts.get(placeId)).toMatchObject({ values, failureCode: 'permission_denied' });
  expect([...phone.files.keys()]).toEqual(listPhotoFiles(values));
});

test('of two refused versions, the later one becomes the draft', async () => {
  const { drafts } = phone.scope;
  const draft = drafts.get(addDraft(phone.scope));
  phone.server.refusesWrites = true;
  submitDraft(phone.scope, draft.id);
  await phone.answerRequests('commit');
  drafts.submitDraft(draft, placeFormSchema.parse({ ...draft.values, title: 'Later title' }));
  await phone.answerRequests();
  expect(drafts.get(draft.id).values.title).toBe('Later title');
});

test('discarding what was typed after Save does not delete the published place', async () => {
  const { drafts } = phone.scope;
  const draft = drafts.get(addDraft(phone.scope));
  submitDraft(phone.scope, draft.id);
  drafts.saveDraft({ ...draft, values: { ...draft.values, title: 'Later title' } });
  await phone.answerRequests();
  submitDraft(phone.scope, draft.id);
  discardSubmission(draft.id);
  await phone.answerRequests();
  expect(phone.server.getPublishedPlace(draft.id)).toMatchObject({ title: draft.values.title });
});

test('a new place that is discarded while its commit is in flight ends deleted', async () => {
  const placeId = submitNewPlace(phone.scope);
  await phone.answerRequests('commit');
  discardSubmission(placeId);
  await phone.answerRequests();
  expect(phone.server.documents.get(`places/${placeId}`)).toMatchObject({ status: 'deleted' });
});

test.each(['request_lost', 'reply_lost'] as const)(
  'discarding an edit leaves exactly the published uploads, when its commit ends as %s',
  async (outcome) => {
    const placeId = await submitEdit();
    const commit = await phone.answerRequests('commit');
    discardSubmission(placeId);
    commit.finish(outcome);
    await phone.answerRequests();
    expect([...phone.server.media.keys()]).toEqual(listPhotoFiles(phone.server.getPublishedPlace(placeId)));
    expect(phone.files.size).toBe(0);
  },
);

test('the clean-up of a discarded edit waits for its commit in flight', async () => {
  const placeId = await submitEdit();
  const commit = await phone.answerRequests('commit');
  discardSubmission(placeId);
  await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
  expect(phone.connection.listRequests()).toEqual([commit]);
});

test('the uploads of an edit that is discarded offline are removed after reconnecting', async () => {
  const placeId = await submitEdit();
  (await phone.answerRequests('commit')).finish('request_lost');
  phone.setOnline(false);
  discardSubmission(placeId);
  await phone.answerRequests();
  expect(phone.server.media.size).toBe(4);

  phone.setOnline(true);
  await phone.answerRequests();
  expect(phone.server.media.size).toBe(2);
});

test('an edit does not recreate a purged place', async () => {
  const placeId = await submitEdit();
  phone.server.documents.delete(`places/${placeId}`);
  await phone.answerRequests();
  expect(phone.scope.drafts.get(placeId)).toMatchObject({ failureCode: 'place_unavailable' });
});

test('an edit does not publish a photo that another device has removed', async () => {
  const placeId = await submitEdit();
  phone.server.documents.set(`photos/${placeId}_0`, VALID_DRAFT_VALUES.photos[0]);
  await phone.answerRequests();
  expect(phone.scope.drafts.get(placeId)).toMatchObject({ failureCode: 'photo_missing' });
});

test('an upload that finishes after sign-out is removed', async () => {
  submitNewPlace(phone.scope);
  await phone.answerRequests('upload');
  phone.signIn('ben');
  await phone.answerRequests();
  expect(phone.server.media.size).toBe(0);
});

test('an upload that finishes after its timeout is removed', async () => {
  const placeId = submitNewPlace(phone.scope);
  await jest.advanceTimersByTimeAsync(125_000);
  await phone.answerRequests();
  expect([...phone.server.media.keys()]).toEqual(listPhotoFiles(phone.server.getPublishedPlace(placeId)));
});
