import type { FirebaseClients, Services } from '@/services/contracts/services';
import { signInWithPassword, signOutUser, watchSignedInUser } from '@/services/firebase/auth';
import { setNetworkEnabled, watchReachability } from '@/services/firebase/connection';
import { type AccountScope, createAccountScope } from '@/store/account/account-scope';
import type { OutboxEvent } from '@/store/account/outbox-entry';
import { GUEST_ID } from '@/store/account/scope-context';
import { createConnectivity } from '@/store/core/connectivity';
import { deleteApp } from 'firebase/app';
import { memoize, uniq } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { createMediaUrl } from '../../support/admin';
import type { TestUser } from '../../support/client-documents';
import { createMemoryFileStore, createMemoryStorage } from '../../support/memory-storage';
import { createScopeController } from '../../support/scope-controller';
import { waitUntil } from '../../support/wait-until';
import { createTestClients, writer } from './clients';

const runningDevices: TestDevice[] = [];
afterEach(() => Promise.all(runningDevices.splice(0).map((device) => device.stop())));

/** The app's real services and account scope, with storage, files and uploads in memory. It starts as a guest. */
export class TestDevice {
  readonly files = new Map<string, string>();
  readonly fileStore = createMemoryFileStore(this.files);
  /** The local path of each upload that the app has not removed, by URL. */
  readonly media = new Map<string, string>();
  readonly mediaStore = {
    upload: jest.fn(async (path: string) => this.storeUpload(path)),
    remove: async (url: string) => void this.media.delete(url),
  };
  readonly events: OutboxEvent[] = [];
  readonly connectivity = createConnectivity();
  firebase!: FirebaseClients;
  scope!: AccountScope;
  private readonly getStorage = memoize((_userId: string) => createMemoryStorage());
  private controller = createScopeController();
  private cleanups: (() => void)[] = [];

  constructor(private readonly createClients = createTestClients) {
    this.start();
    runningDevices.push(this);
  }

  storeUpload(path: string) {
    const url = createMediaUrl();
    this.media.set(url, path);
    return { url, width: 1600, height: 1200 };
  }

  async signIn(user: TestUser): Promise<void> {
    await signOutUser(this.firebase);
    await signInWithPassword(this.firebase, user);
    await waitUntil(async () => expect(this.scope.userId).toBe(user.id));
  }

  async setOnline(hasNetwork: boolean): Promise<void> {
    this.connectivity.setState({ hasNetwork });
    await setNetworkEnabled(this.firebase, hasNetwork);
  }

  /** Starts again as a guest, with an empty SDK cache and a network that does not reach Firestore. */
  async restartWithoutFirestore(): Promise<void> {
    await this.stop();
    this.start();
    await setNetworkEnabled(this.firebase, false);
  }

  waitForEmptyOutbox(): Promise<void> {
    return waitUntil(async () => expect(this.scope.outbox.list()).toEqual([]));
  }

  async stop(): Promise<void> {
    this.controller.abort();
    for (const cleanup of this.cleanups) cleanup();
    await Promise.all(uniq([this.firebase.auth.app, this.firebase.firestore.app]).map(deleteApp));
  }

  private start(): void {
    this.firebase = this.createClients();
    this.openScope(GUEST_ID);
    this.cleanups = [
      watchReachability(this.firebase, (isFirebaseReachable) => this.connectivity.setState({ isFirebaseReachable })),
      watchSignedInUser(this.firebase, (uid) => {
        const userId = uid ?? GUEST_ID;
        if (userId !== this.scope.userId) this.openScope(userId);
      }),
    ];
  }

  private openScope(userId: string): void {
    this.controller.abort();
    this.controller = createScopeController();
    const { firebase, fileStore, mediaStore, connectivity } = this;
    this.scope = createAccountScope({
      userId,
      services: { firebase, fileStore, mediaStore } as unknown as Services,
      connectivity,
      storage: this.getStorage(userId),
      signal: this.controller.signal,
      createId: randomUUID,
    });
    this.scope.outbox.addListener((event) => this.events.push(event));
  }
}

/** Signs in as `user`, or as a new one. */
export async function startSignedInDevice(user?: TestUser): Promise<TestDevice> {
  const device = new TestDevice();
  await device.signIn(user ?? (await writer.createUser()));
  return device;
}
