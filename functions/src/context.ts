import type { ServerMediaStore } from '@domain/media-store';
import type { App } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

export interface Context {
  firestore: Firestore;
  auth: Auth;
  /** With null, no media URL is accepted and removals stay queued. */
  mediaStore: ServerMediaStore | null;
}

export function createContext(app: App, mediaStore: ServerMediaStore | null): Context {
  return { firestore: getFirestore(app), auth: getAuth(app), mediaStore };
}
