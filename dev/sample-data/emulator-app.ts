import { type App, initializeApp } from 'firebase-admin/app';
import { once } from 'lodash-es';
import { PROJECT_ID } from '../ports';

/** Returns an Admin SDK app for the emulators. It is named, so it does not clash with a caller's default app. */
export const getEmulatorApp = once((): App => {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST or FIREBASE_AUTH_EMULATOR_HOST is unset. Call configureEnvironment first.',
    );
  }
  return initializeApp({ projectId: PROJECT_ID }, 'sample-data');
});
