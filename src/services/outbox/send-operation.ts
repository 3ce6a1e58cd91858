import pLimit from 'p-limit';
import type { FirebaseClients } from '../contracts/services';
import { Failure, hasFailureCode } from '../failure';
import { assertSignedInAs } from '../firebase/auth';
import type { Operation } from './operation';
import { findRefusalCause } from './refusal';
import { writeOperation } from './write-operation';

export type SendOperation = (operation: Operation, signal: AbortSignal) => Promise<void>;

/** Returns a function that writes an operation as `userId` and as nobody else. It writes nothing once `signal` aborts. */
export function createOperationSender(firebase: FirebaseClients, userId: string): SendOperation {
  // New places all update one quota document, so concurrent transactions would conflict.
  const runExclusively = pLimit(1);

  async function sendNow(operation: Operation, signal: AbortSignal): Promise<void> {
    await assertSignedInAs(firebase, userId);
    if (signal.aborted) return;
    try {
      await writeOperation({ firestore: firebase.firestore, userId, signal }, operation);
    } catch (error) {
      if (!hasFailureCode(error, 'permission_denied', 'daily_limit')) throw error;
      await assertSignedInAs(firebase, userId);
      const causeCode = await findRefusalCause(firebase, userId, operation);
      throw causeCode ? new Failure(causeCode, { cause: error }) : error;
    }
  }

  return (operation, signal) =>
    operation.kind === 'place' ? runExclusively(sendNow, operation, signal) : sendNow(operation, signal);
}
