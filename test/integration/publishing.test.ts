import { fetchPhotos, fetchPlace } from '@/services/api/places';
import { listPhotoFiles } from '@/store/account/photo-uploads';
import { deletePlace } from '@/store/actions/places';
import { createDraftValues } from '@domain/drafts';
import type { PlaceImage } from '@domain/schemas/place';
import { FirebaseError } from 'firebase/app';
import { runTransaction } from 'firebase/firestore';
import { addDraft, storePhoto, submitDraft, submitNewPlace } from '../support/place-drafts';
import { waitUntil } from '../support/wait-until';
import { admin, writer } from './support/clients';
import { listOwnedIds, listPhotoUrls, readDocument, waitForFields } from './support/server-data';
import { startSignedInDevice, type TestDevice } from './support/test-device';

jest.mock('firebase/firestore', () => jest.requireActual('./support/spied-firestore'));

async function publishPlace(photoCount = 1) {
  const device = await startSignedInDevice();
  const placeId = submitNewPlace(device.scope, { photoCount });
  await device.waitForEmptyOutbox();
  return { device, placeId, userId: device.scope.userId };
}

/** Opens the editor as the edit screen does, and replaces the photos. */
async function startEdit({ scope, firebase }: TestDevice, id: string, change: (photos: PlaceImage[]) => PlaceImage[]) {
  const values = createDraftValues({
    content: await fetchPlace(firebase, id),
    photos: await fetchPhotos(firebase, id),
  });
  scope.drafts.saveDraft({ id, isNew: false, values: { ...values, photos: change(values.photos) } });
}

test('a lost reply and a retry give one place, counted once', async () => {
  const device = await startSignedInDevice();
  const { userId } = device.scope;
  jest.mocked(runTransaction).mockImplementationOnce(async (...parameters) => {
    await runTransaction(...parameters);
    throw new FirebaseError('unavailable', 'The reply was lost.');
  });

  const placeId = submitNewPlace(device.scope);
  await device.waitForEmptyOutbox();

  expect(device.events.map((event) => event.type)).toEqual(['postponed', 'sent']);
  expect(await listOwnedIds('places', userId)).toEqual([placeId]);
  expect(await readDocument(`quotas/${userId}`)).toMatchObject({ placeCount: 1 });
  await waitForFields(`users/${userId}`, { placeCount: 1, reputation: 10 });
});

test('publishing removes the local files and keeps the uploads', async () => {
  const { device, placeId } = await publishPlace();
  await waitUntil(async () => expect(device.scope.uploads.list()).toEqual([]));

  expect(device.files.size).toBe(0);
  expect([...device.media.keys()]).toEqual(await listPhotoUrls(placeId));
});

test('a switch in mid-upload publishes nothing as the second account, and resumes for the first', async () => {
  const [first, second] = await writer.createUsers(2);
  const device = await startSignedInDevice(first);
  device.mediaStore.upload.mockImplementationOnce(async (path) => {
    await device.signIn(second);
    return device.storeUpload(path);
  });

  const placeId = submitNewPlace(device.scope);
  await waitUntil(async () => expect(await device.mediaStore.upload.mock.results[0].value).toBeDefined());
  const secondPlaceId = submitNewPlace(device.scope);
  await device.waitForEmptyOutbox();
  expect(await listOwnedIds('places', second.id)).toEqual([secondPlaceId]);
  expect(await readDocument(`places/${placeId}`)).toBeUndefined();

  await device.signIn(first);
  await device.waitForEmptyOutbox();
  expect(await listOwnedIds('places', first.id)).toEqual([placeId]);
});

test('after a failed upload, Retry sends only the missing files, in order', async () => {
  const device = await startSignedInDevice();
  const { scope, mediaStore, media } = device;
  const placeId = addDraft(scope, { photoCount: 3 });
  const paths = listPhotoFiles(scope.drafts.get(placeId).values);
  mediaStore.upload
    .mockImplementationOnce(async (path) => device.storeUpload(path))
    .mockRejectedValueOnce(new Error('The connection dropped.'));
  scope.outbox.addListener(({ type, entry }) => type === 'postponed' && scope.outbox.retry(entry));

  submitDraft(scope, placeId);
  await device.waitForEmptyOutbox();

  expect(device.events).toMatchObject([{ type: 'postponed', failure: { code: 'upload_failed' } }, { type: 'sent' }]);
  expect(mediaStore.upload.mock.calls.flat()).toEqual([paths[0], paths[1], ...paths.slice(1)]);
  expect((await listPhotoUrls(placeId)).map((url) => media.get(url))).toEqual(paths);
});

test('an edit reorders and removes photos without uploading them again', async () => {
  const { device, placeId } = await publishPlace(3);
  const urls = await listPhotoUrls(placeId);

  await startEdit(device, placeId, ([first, , third]) => [third, first]);
  submitDraft(device.scope, placeId);
  await device.waitForEmptyOutbox();

  expect(await listPhotoUrls(placeId)).toEqual([urls[4], urls[5], urls[0], urls[1]]);
  expect(await readDocument(`places/${placeId}`)).toMatchObject({ photoCount: 2, cover: { url: urls[4] } });
  expect(device.mediaStore.upload).toHaveBeenCalledTimes(urls.length);
});

test('discarding a refused edit removes its files and uploads, and keeps the published photos', async () => {
  const { device, placeId, userId } = await publishPlace();
  await startEdit(device, placeId, (photos) => [...photos, storePhoto(device.scope, placeId)]);
  await admin.firestore.doc(`users/${userId}`).update({ banned: true });
  submitDraft(device.scope, placeId);
  await device.waitForEmptyOutbox();
  expect(device.media.size).toBe(4);

  device.scope.drafts.discardDraft(placeId);
  await waitUntil(async () => expect(device.scope.uploads.list()).toEqual([]));

  expect(device.files.size).toBe(0);
  expect([...device.media.keys()]).toEqual(await listPhotoUrls(placeId));
});

test('deleting a place takes back its points', async () => {
  const { device, placeId, userId } = await publishPlace();
  await waitForFields(`users/${userId}`, { reputation: 10 });

  deletePlace(device.scope, { id: placeId, title: 'Quiet Bench' });
  await device.waitForEmptyOutbox();

  expect(await fetchPlace(device.firebase, placeId)).toBeNull();
  await waitForFields(`users/${userId}`, { reputation: 0 });
});

test('an edit of a place that was deleted meanwhile returns as a draft', async () => {
  const { device, placeId } = await publishPlace();
  await startEdit(device, placeId, (photos) => photos);
  await writer.deletePlace(placeId);

  submitDraft(device.scope, placeId);
  await device.waitForEmptyOutbox();

  expect(device.scope.drafts.get(placeId)).toMatchObject({ failureCode: 'place_unavailable' });
});
