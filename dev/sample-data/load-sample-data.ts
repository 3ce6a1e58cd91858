import { getAuth } from 'firebase-admin/auth';
import { createContext } from '../../functions/src/context';
import { rebuildDerivedData } from '../../functions/src/rebuild/rebuild-derived-data';
import { createHttpMediaStore } from '../media/http-media-store';
import { runWithoutTriggers } from '../tooling/background-triggers';
import { getEmulatorApp } from './emulator-app';
import { createSampleDocuments } from './sample-documents';
import { writePlaceImages } from './sample-photos';
import { SAMPLE_PLACES } from './sample-places';
import { TEST_LOGINS } from './test-logins';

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

/** Writes the sample logins, pictures, documents and derived data to the emulators, unless they were loaded before. */
export async function loadSampleData({ mediaDirectory, devServerOrigin }: SampleDataOptions): Promise<void> {
  const context = createContext(getEmulatorApp(), createHttpMediaStore(devServerOrigin));
  const { firestore } = context;
  // The sample documents cannot show that they were loaded, because a developer may delete any of them.
  const statusReference = firestore.doc('sampleData/status');
  if ((await statusReference.get()).exists) return;

  console.log('Loading the sample data…');
  await Promise.all([createTestLogins(), ...SAMPLE_PLACES.map((place) => writePlaceImages(place, mediaDirectory))]);
  await runWithoutTriggers(async () => {
    const batch = firestore.batch();
    for (const { path, data } of createSampleDocuments(devServerOrigin)) batch.set(firestore.doc(path), data);
    await batch.commit();
    await rebuildDerivedData(context);
    await statusReference.set({ isLoaded: true });
  });
}
