import type { ServerMediaStore } from '@domain/media-store';
import { getApps, initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';
import { createHttpMediaStore } from '../../dev/media/http-media-store';
import { getPorts, PROJECT_ID } from '../../dev/ports';
import { readPortOffset, TEST_PORT_OFFSET } from '../../dev/tooling/environment';
import { type Context, createContext } from '../../functions/src/context';
import './configure-environment';

const DEV_SERVER_ORIGIN = `http://localhost:${getPorts(readPortOffset(TEST_PORT_OFFSET)).devServer}`;

/** Admin SDK access to the test emulators. Triggers fire only in the default project. */
export function getAdminContext(
  projectId: string = PROJECT_ID,
  mediaStore: ServerMediaStore | null = createHttpMediaStore(DEV_SERVER_ORIGIN),
): Context {
  const app = getApps().find(({ name }) => name === projectId) ?? initializeApp({ projectId }, projectId);
  return createContext(app, mediaStore);
}

/** Returns a new URL that the functions accept. No file exists at it. */
export function createMediaUrl(): string {
  return `${DEV_SERVER_ORIGIN}/media/${randomUUID()}.jpg`;
}

/** Deletes every document and every sign-in of the project. */
export async function clearDatabase(projectId: string = PROJECT_ID): Promise<void> {
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) throw new Error(`DELETE ${url} failed with status ${response.status}.`);
  }
}
