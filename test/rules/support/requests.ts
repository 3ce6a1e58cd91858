import {
  collection,
  doc,
  type DocumentData,
  type Firestore,
  getDocFromServer,
  getDocsFromServer,
  query,
  type QueryConstraint,
  writeBatch,
} from 'firebase/firestore';
import type { Documents } from './fixtures';

export type SendRequest = (firestore: Firestore) => Promise<unknown>;
export type Outcome = 'allowed' | 'denied';

export function createGetRequest(path: string): SendRequest {
  return (firestore) => getDocFromServer(doc(firestore, path));
}

export function createListRequest(path: string, ...constraints: QueryConstraint[]): SendRequest {
  return (firestore) => getDocsFromServer(query(collection(firestore, path), ...constraints));
}

/** One batch that sets `documents`, deleting those that are null, and applies the partial `updates`. */
export function createWriteRequest(documents: Documents, updates: Record<string, DocumentData> = {}): SendRequest {
  return (firestore) => {
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) {
      if (data) batch.set(doc(firestore, path), data);
      else batch.delete(doc(firestore, path));
    }
    for (const [path, data] of Object.entries(updates)) batch.update(doc(firestore, path), data);
    return batch.commit();
  };
}

export function createDeleteRequest(path: string): SendRequest {
  return createWriteRequest({ [path]: null });
}

/** Rethrows every error except "permission-denied", so that a malformed request never counts as denied. */
export async function getOutcome(response: Promise<unknown>): Promise<Outcome> {
  try {
    await response;
    return 'allowed';
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return 'denied';
    throw error;
  }
}
