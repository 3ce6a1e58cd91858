import { getAuth } from 'firebase-admin/auth';
import { getEmulatorApp } from './emulator-app';
import { getLoadStatusReference } from './load-status';
import { createSampleDocuments } from './sample-documents';
import { writePlaceImages } from './sample-photos';
import { SAMPLE_PLACES } from './sample-places';
import { TEST_LOGINS } from './test-logins';

export { waitForSampleData } from './wait-for-sample-data';

export interface SampleDataOptions {
  mediaDirectory: string;
  devServerOrigin: string;
}

async function createTestLogins(): Promise<void> {
  const auth = getAuth(getEmulatorApp());
  // An interrupted load can leave some of the logins behind.
  await auth.deleteUsers(TEST_LOGINS.map(({ id }) => id));
  await Promise.all(
    TEST_LOGINS.map(({ id, email, password }) => auth.createUser({ uid: id, email, password, emailVerified: true })),
  );
}

/** Writes the sample logins, pictures and source documents to the emulators, unless they were loaded before. */
export async function loadSampleData({ mediaDirectory, devServerOrigin }: SampleDataOptions): Promise<void> {
  const statusReference = getLoadStatusReference();
  if ((await statusReference.get()).exists) return;

  await Promise.all([createTestLogins(), ...SAMPLE_PLACES.map((place) => writePlaceImages(place, mediaDirectory))]);

  const { firestore } = statusReference;
  const batch = firestore.batch().set(statusReference, { isDerived: false });
  for (const { path, data } of createSampleDocuments(devServerOrigin)) batch.set(firestore.doc(path), data);
  await batch.commit();
}
