import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  type DocumentData,
  type EmulatorMockTokenOptions,
  type Firestore,
  getFirestore,
  setLogLevel,
} from 'firebase/firestore';
import { mapValues } from 'lodash-es';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/tooling/environment';
import { BASE_DOCUMENTS, type Documents, PAST_TIME, SERVER_TIME } from './fixtures';
import { createWriteRequest } from './requests';

/** The emulator applies no rules to a request that has this token. */
const ADMIN_TOKEN = 'owner';

// The SDK logs every denied write.
setLogLevel('silent');

export function readRules(): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
}

function backdateTimes(data: DocumentData | null): DocumentData | null {
  return data && mapValues(data, (value) => (value === SERVER_TIME ? PAST_TIME : value));
}

/** A separate project in the Firestore emulator: it has its own rules and data, and fires no triggers. */
export class RulesDatabase {
  private readonly clients = new Map<string, Firestore>();

  private constructor(private readonly environment: RulesTestEnvironment) {}

  static async open(name: string): Promise<RulesDatabase> {
    const projectId = `demo-rules-${name}`;
    return new RulesDatabase(await initializeTestEnvironment({ projectId, firestore: { rules: readRules() } }));
  }

  async loadRules(rules: string): Promise<void> {
    await initializeTestEnvironment({ projectId: this.environment.projectId, firestore: { rules } });
  }

  /** Replaces all data with `BASE_DOCUMENTS` and `documents`. `SERVER_TIME` is stored as `PAST_TIME`. */
  async resetDocuments(documents: Documents = {}): Promise<void> {
    await this.environment.clearFirestore();
    const sendRequest = createWriteRequest(mapValues({ ...BASE_DOCUMENTS, ...documents }, backdateTimes));
    await sendRequest(this.getCachedClient('admin', ADMIN_TOKEN));
  }

  /** A null `userId` gives the client of a guest. */
  getClient(userId: string | null): Firestore {
    return userId === null ? this.getCachedClient('guest') : this.getCachedClient(`user-${userId}`, { sub: userId });
  }

  async close(): Promise<void> {
    await Promise.all([...this.clients.values()].map((client) => deleteApp(client.app)));
    await this.environment.cleanup();
  }

  private getCachedClient(name: string, mockUserToken?: EmulatorMockTokenOptions | string): Firestore {
    const cachedClient = this.clients.get(name);
    if (cachedClient) return cachedClient;
    const { projectId, emulators } = this.environment;
    if (!emulators.firestore) throw new Error('FIRESTORE_EMULATOR_HOST is not set.');
    const client = getFirestore(initializeApp({ projectId }, `${projectId}-${name}`));
    connectFirestoreEmulator(client, emulators.firestore.host, emulators.firestore.port, { mockUserToken });
    this.clients.set(name, client);
    return client;
  }
}
