import type { Callables } from '@domain/callables';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createHttpMediaStore } from '../../dev/media/http-media-store';
import { getPorts, PROJECT_ID } from '../../dev/ports';
import { LOOPBACK_HOST, readPortOffset, TEST_PORT_OFFSET } from '../../dev/tooling/environment';
import { getAdminContext } from '../support/admin';
import type { TestUser } from '../support/client-documents';
import { ClientWriter } from '../support/client-writer';
import { waitUntil } from '../support/wait-until';

// These tests use the project whose triggers fire. They never clear it, as other test layers share it.
const context = getAdminContext();
const client = new ClientWriter(context);
const ports = getPorts(readPortOffset(TEST_PORT_OFFSET));

async function callFunction(name: keyof Callables, caller: TestUser | null, data: unknown = null) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  try {
    connectAuthEmulator(getAuth(app), `http://${LOOPBACK_HOST}:${ports.auth}`, { disableWarnings: true });
    connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, ports.functions);
    if (caller) await signInWithEmailAndPassword(getAuth(app), caller.email, caller.password);
    return (await httpsCallable(getFunctions(app), name)(data)).data;
  } finally {
    await deleteApp(app);
  }
}

function waitForFields(path: string, fields: object) {
  return waitUntil(async () => expect((await context.firestore.doc(path).get()).data()).toMatchObject(fields));
}

test('triggers count a place, a save and a follow, and fill the feed', async () => {
  const [owner, follower] = await client.createUsers(2);
  const place = await client.createPlace(owner.id);
  await client.followUser(follower.id, owner.id);
  await client.savePlace(follower.id, place.id);
  await waitForFields(`users/${owner.id}`, { reputation: 13 });
  await waitForFields(`users/${follower.id}/feed/${place.id}`, { title: place.title });
});

test('deleting a place removes its file from the dev server', async () => {
  const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const mediaStore = createHttpMediaStore(`http://localhost:${ports.devServer}`);
  const image = await mediaStore.upload(`data:image/jpeg;base64,${jpeg.toString('base64')}`);
  const owner = await client.createUser();
  const place = await client.createPlace(owner.id, { photos: [{ ...image, thumbnailUrl: image.url }] });
  await waitForFields(`places/${place.id}`, { hiddenReasons: [] });

  await client.deletePlace(place.id);
  await waitUntil(async () => expect((await fetch(image.url, { method: 'HEAD' })).status).toBe(404));
});

test('sendFeedback accepts a guest', async () => {
  const request = { id: randomUUID(), text: 'Sent by a guest.', screenshotUrl: null, appVersion: '1.0.0' };
  for (const limit of await context.firestore.collection('feedbackLimits').listDocuments()) await limit.delete();
  await callFunction('sendFeedback', null, request);
  await waitForFields(`feedback/${request.id}`, { userId: null, text: request.text });
});

test('moderateTarget acts only for a moderator', async () => {
  const user = await client.createUser();
  const request = { target: { targetType: 'user', targetId: user.id }, action: 'hide' };
  await expect(callFunction('moderateTarget', user, request)).rejects.toMatchObject({
    code: 'functions/permission-denied',
  });
  await callFunction('moderateTarget', await client.createModerator(), request);
  await waitForFields(`users/${user.id}`, { isPublic: false });
});

test('exportAccountData returns the data of the signed-in user', async () => {
  const user = await client.createUser();
  expect(await callFunction('exportAccountData', user)).toMatchObject({ profile: { handle: user.handle } });
});

test('requestAccountDeletion prevents the next sign-in', async () => {
  const user = await client.createUser();
  await callFunction('requestAccountDeletion', user);
  await expect(callFunction('exportAccountData', user)).rejects.toMatchObject({ code: 'auth/user-disabled' });
});
