import type { Services } from '@/services/contracts/services';
import { type AccountScope, createAccountScope } from '@/store/account/account-scope';
import { SEND_DELAY_MS } from '@/store/account/outbox';
import { createConnectivity } from '@/store/core/connectivity';
import type { MediaStore } from '@domain/media-store';
import { memoize } from 'lodash-es';
import { createMemoryFileStore, createMemoryStorage } from '../memory-storage';
import { createScopeController } from '../scope-controller';
import { FakeConnection, type Outcome } from './fake-connection';
import { FakeServer } from './fake-server';

export const USER_IDS = ['ana', 'ben'];

const MAX_SETTLE_REQUESTS = 1000;

/** The real account scope on a fake server. It needs fake timers, and `fake-firestore` in place of the SDK. */
export class SimulatedPhone {
  readonly server = new FakeServer();
  readonly files = new Map<string, string>();
  readonly getRecords = memoize((_userId: string) => new Map<string, string>());
  readonly connectivity = createConnectivity();
  readonly refusalCodes: string[] = [];
  connection!: FakeConnection;
  scope!: AccountScope;
  private process = { remainingWriteCount: Infinity };
  private controller = createScopeController();
  private idCount = 0;

  constructor() {
    for (const ownerId of USER_IDS) {
      const collection = { ownerId, name: 'Want to go', isDefault: true, order: 0 };
      this.server.documents.set(`collections/${ownerId}_default`, collection);
    }
    this.restart(USER_IDS[0]);
  }

  get isKilled(): boolean {
    return this.process.remainingWriteCount < 0;
  }

  /** Lets `writeCount` more storage and file writes through. Nothing after them has any effect until `restart`. */
  killAfterWrites(writeCount: number): void {
    this.process.remainingWriteCount = writeCount;
  }

  /** Kills the app and starts it with the scope of `userId`, while Firebase Auth restores `restoredUserId`. */
  restart(userId = this.scope.userId, restoredUserId = userId): void {
    this.killAfterWrites(-1);
    this.process = { remainingWriteCount: Infinity };
    this.connection = new FakeConnection(this.server);
    this.connection.auth.currentUser = { uid: restoredUserId };
    this.openScope(userId);
  }

  /** A commit that is already on the wire ends with `commitOutcome` before the sign-in does. */
  signIn(userId: string, commitOutcome: Outcome = 'answered'): void {
    this.controller.abort();
    for (const request of this.connection.listRequests()) if (request.kind === 'commit') request.finish(commitOutcome);
    this.connection.auth.currentUser = { uid: userId };
    this.openScope(userId);
  }

  setOnline(hasNetwork: boolean): void {
    this.connectivity.setState({ hasNetwork });
  }

  /** Answers requests in order. It stops at the first of `stopKind`, which it returns, or when none is left. */
  async answerRequests(stopKind?: string) {
    for (let requestCount = 0; requestCount < MAX_SETTLE_REQUESTS; requestCount++) {
      await jest.advanceTimersByTimeAsync(SEND_DELAY_MS);
      const [request] = this.connection.listRequests();
      if (!request || request.kind === stopKind || this.isKilled) return request;
      request.finish('answered');
    }
    throw new Error(`The app sent more than ${MAX_SETTLE_REQUESTS} requests without becoming idle.`);
  }

  private createMediaStore(): MediaStore {
    const { connection, server } = this;
    return {
      upload: async (path) => {
        const url = `media/${++this.idCount}.jpg`;
        await connection.sendRequest('upload', (userId) => {
          if (!path.startsWith(`accounts/${userId}/`)) server.foreignWritePaths.push(path);
          server.media.set(url, path);
        });
        return { url, width: 1600, height: 1200 };
      },
      remove: (url) => connection.sendRequest('removal', () => void server.media.delete(url)),
    };
  }

  private openScope(userId: string): void {
    this.controller.abort();
    this.controller = createScopeController();
    const { process, connection } = this;
    const allowWrite = () => --process.remainingWriteCount >= 0;
    const services = {
      firebase: { auth: connection.auth, firestore: connection },
      fileStore: createMemoryFileStore(this.files, allowWrite),
      mediaStore: this.createMediaStore(),
    };
    this.scope = createAccountScope({
      userId,
      services: services as unknown as Services,
      connectivity: this.connectivity,
      storage: createMemoryStorage(this.getRecords(userId), allowWrite),
      signal: this.controller.signal,
      createId: () => `id${++this.idCount}`,
    });
    this.scope.outbox.addListener((event) => event.type === 'refused' && this.refusalCodes.push(event.failure.code));
  }
}
