import { FirebaseError } from 'firebase/app';
import { attempt, isError, pull } from 'lodash-es';
import type { FakeServer } from './fake-server';

export type Outcome = 'answered' | 'request_lost' | 'reply_lost';

interface PendingRequest {
  /** The SDK sends mutations in order, and only while their user is signed in. A commit ends a transaction. */
  kind: 'read' | 'mutation' | 'commit' | 'upload' | 'removal';
  userId: string | undefined;
  finish(outcome: Outcome): void;
}

/** The requests of one app process. Each stays pending until the test gives it an outcome. */
export class FakeConnection {
  readonly auth = { currentUser: null as { uid: string } | null, authStateReady: async () => {} };
  readonly snapshotSenders = new Set<() => void>();
  private readonly requests: PendingRequest[] = [];

  constructor(readonly server: FakeServer) {}

  sendRequest<Result>(kind: PendingRequest['kind'], handleRequest: (userId?: string) => Result): Promise<Result> {
    const userId = this.auth.currentUser?.uid;
    return new Promise((resolve, reject) => {
      const finish = (outcome: Outcome) => {
        pull(this.requests, request);
        const result = outcome === 'request_lost' ? null : attempt(handleRequest, userId);
        if (outcome !== 'answered') reject(new FirebaseError('unavailable', `Simulated outcome: ${outcome}.`));
        else if (isError(result)) reject(result);
        else resolve(result as Result);
      };
      const request = { kind, userId, finish };
      this.requests.push(request);
    });
  }

  /** The requests that could reach the server next. */
  listRequests(): PendingRequest[] {
    const userId = this.auth.currentUser?.uid;
    const nextMutation = this.requests.find((request) => request.kind === 'mutation' && request.userId === userId);
    return this.requests.filter((request) => request.kind !== 'mutation' || request === nextMutation);
  }

  sendSnapshots(): void {
    for (const sendSnapshot of this.snapshotSenders) sendSnapshot();
  }
}
