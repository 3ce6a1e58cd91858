import { expect } from '@playwright/test';
import { getAdminContext } from '../../support/admin';

export const { firestore, auth } = getAdminContext();

async function readDocument(path: string) {
  return (await firestore.doc(path).get()).data();
}

export async function readDocuments(collectionName: string, field: string, value: unknown) {
  const snapshot = await firestore.collection(collectionName).where(field, '==', value).get();
  return snapshot.docs.map((document): Record<string, any> => ({ ...document.data(), id: document.id }));
}

/** Waits until exactly one document has `field` equal to `value`, and returns it. */
export async function waitForDocument(collectionName: string, field: string, value: unknown) {
  await expect.poll(() => readDocuments(collectionName, field, value)).toHaveLength(1);
  return (await readDocuments(collectionName, field, value))[0];
}

export function expectDocument(path: string, expected: Record<string, unknown>) {
  return expect.poll(() => readDocument(path)).toMatchObject(expected);
}
