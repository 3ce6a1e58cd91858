import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../contracts/services';

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functions: getFunctions(app) };
}
