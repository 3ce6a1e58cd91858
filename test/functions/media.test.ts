import type { PlaceImage } from '@domain/schemas/place';
import { handlePlaceWrite } from '../../functions/src/places/sync-place';
import { purgeExpiredData } from '../../functions/src/purge/purge-expired-data';
import { createMediaUrl } from '../support/admin';
import { createImage } from '../support/client-documents';
import { FOREIGN_URL } from './support/memory-media-store';
import { createProjectWithPlace } from './support/test-project';

jest.mock('firebase-functions/logger');

const TAKEN_DOWN = { status: 'hidden', hiddenReasons: ['invalid_media'] };

function collectUrls(images: PlaceImage[]) {
  return new Set(images.flatMap((image) => [image.url, image.thumbnailUrl]));
}

async function createProjectWithCopiedPhoto() {
  const fixture = await createProjectWithPlace();
  const copy = await fixture.client.createPlace(fixture.visitor.id, { photos: fixture.place.photos });
  await fixture.project.runTriggers();
  return { ...fixture, copy };
}

test('replacing a photo removes the old files', async () => {
  const { project, client, place } = await createProjectWithPlace();
  await client.editPlace(place, { photos: [createImage()] });
  await project.runTriggers();
  expect(project.mediaStore.removedUrls).toEqual(collectUrls(place.photos));
});

test('a file stays while another place of its owner uses it', async () => {
  const { project, client, owner, place } = await createProjectWithPlace();
  await client.createPlace(owner.id, { photos: place.photos });
  await project.runTriggers();
  await client.deletePlace(place.id);
  await project.runTriggers();
  expect(project.mediaStore.removedUrls).toEqual(new Set());
});

test('a URL outside the store hides the place until an edit replaces it', async () => {
  const { project, client, place, placePath } = await createProjectWithPlace();
  await client.editPlace(place, { photos: [...place.photos, { ...createImage(), url: FOREIGN_URL }] });
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject(TAKEN_DOWN);

  await client.editPlace(place, { photos: place.photos });
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'published' });
  expect(project.mediaStore.removedUrls).not.toContain(FOREIGN_URL);
});

test('another’s URL hides the place that reuses it', async () => {
  const { project, copy } = await createProjectWithCopiedPhoto();
  expect(await project.readDocument(`places/${copy.id}`)).toMatchObject(TAKEN_DOWN);
});

test('reusing another’s URL does not get the file removed', async () => {
  const { project, client, copy } = await createProjectWithCopiedPhoto();
  await client.deletePlace(copy.id);
  await project.runTriggers();
  expect(project.mediaStore.removedUrls).toEqual(new Set());
});

test('reusing another’s URL does not keep the file alive', async () => {
  const { project, client, place } = await createProjectWithCopiedPhoto();
  await client.deletePlace(place.id);
  await project.runTriggers();
  expect(project.mediaStore.removedUrls).toEqual(collectUrls(place.photos));
});

test('the first account keeps a URL when the trigger of the copy runs first', async () => {
  const { project, client, owner, visitor } = await createProjectWithPlace();
  const original = await client.createPlace(owner.id);
  const copy = await client.createPlace(visitor.id, { photos: original.photos });
  await project.triggers.deliverInOrder([`places/${copy.id}`, `places/${original.id}`]);
  expect(await project.readDocument(`places/${original.id}`)).toMatchObject({ status: 'published' });
  expect(await project.readDocument(`places/${copy.id}`)).toMatchObject(TAKEN_DOWN);
});

test('an avatar outside the store is cleared', async () => {
  const { project, client, owner, ownerPath } = await createProjectWithPlace();
  await client.editProfile(owner.id, { avatarUrl: FOREIGN_URL });
  await project.runTriggers();
  expect(await project.readDocument(ownerPath)).toMatchObject({ avatarUrl: null });
});

test('another’s URL as an avatar is cleared without removing the file', async () => {
  const { project, client, visitor, place } = await createProjectWithPlace();
  await client.editProfile(visitor.id, { avatarUrl: place.photos[0].url });
  await project.runTriggers();
  expect(await project.readDocument(`users/${visitor.id}`)).toMatchObject({ avatarUrl: null });
  expect(project.mediaStore.removedUrls).toEqual(new Set());
});

test('replacing an avatar removes the old file', async () => {
  const { project, client, owner } = await createProjectWithPlace();
  const oldUrl = createMediaUrl();
  await client.editProfile(owner.id, { avatarUrl: oldUrl });
  await project.runTriggers();
  await client.editProfile(owner.id, { avatarUrl: createMediaUrl() });
  await project.runTriggers();
  expect(project.mediaStore.removedUrls).toEqual(new Set([oldUrl]));
});

test('a failed removal stays queued until a scheduled run succeeds', async () => {
  const { project, client, place } = await createProjectWithPlace();
  project.mediaStore.isAvailable = false;
  await client.deletePlace(place.id);
  await project.runTriggers();

  project.mediaStore.isAvailable = true;
  await purgeExpiredData(project.context, Date.now());
  expect(project.mediaStore.removedUrls).toEqual(collectUrls(place.photos));
  expect(await project.readCollection('mediaRecords')).toEqual([]);
});

test('without a media store no URL is accepted', async () => {
  const { project, client, owner } = await createProjectWithPlace();
  const place = await client.createPlace(owner.id);
  await handlePlaceWrite({ ...project.context, mediaStore: null }, place.id);
  expect(await project.readDocument(`places/${place.id}`)).toMatchObject(TAKEN_DOWN);
});
