import { type Firestore, runTransaction, type Transaction } from 'firebase/firestore';

export interface WriteContext {
  firestore: Firestore;
  userId: string;
  /** Aborted when the entry is cancelled or the account signs out. */
  signal: AbortSignal;
}

/** The SDK commits with the credentials that it has by then, so `signal` is checked after the transaction's reads. */
export function runAbortableTransaction(
  { firestore, signal }: WriteContext,
  update: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return runTransaction(firestore, async (transaction) => {
    await update(transaction);
    if (signal.aborted) throw new Error('`signal` aborted before the transaction committed.');
  });
}
