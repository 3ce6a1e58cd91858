import { AUTO_HIDE_REPORT_COUNT } from '@domain/limits';
import { sortBy } from 'lodash-es';
import type { TestPlace } from '../../support/client-documents';
import { waitUntil } from '../../support/wait-until';
import { admin, writer } from './clients';

export async function readDocument(path: string) {
  return (await admin.firestore.doc(path).get()).data();
}

export async function listOwnedIds(collectionName: string, ownerId: string): Promise<string[]> {
  const { docs } = await admin.firestore.collection(collectionName).where('ownerId', '==', ownerId).get();
  return docs.map((document) => document.id);
}

/** The full and the small URL of each photo, in the photos' order. */
export async function listPhotoUrls(placeId: string): Promise<string[]> {
  const { docs } = await admin.firestore.collection('photos').where('placeId', '==', placeId).get();
  return sortBy(docs, 'id').flatMap((photo) => [photo.get('url'), photo.get('thumbnailUrl')]);
}

export function waitForFields(path: string, fields: object): Promise<void> {
  return waitUntil(async () => expect(await readDocument(path)).toMatchObject(fields));
}

export async function createStrangersPlace(): Promise<TestPlace> {
  return writer.createPlace((await writer.createUser()).id);
}

export async function hidePlace(placeId: string): Promise<void> {
  for (const reporter of await writer.createUsers(AUTO_HIDE_REPORT_COUNT)) {
    await writer.reportTarget(reporter.id, { targetType: 'place', targetId: placeId });
  }
  await waitForFields(`places/${placeId}`, { status: 'hidden' });
}
