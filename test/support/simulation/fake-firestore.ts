// Replaces `firebase/firestore` through `jest.mock`. The `Firestore` instance is a `FakeConnection`.
import type { DocumentData } from 'firebase/firestore';
import { isMatch, union } from 'lodash-es';
import type { FakeConnection } from './fake-connection';
import type { Write } from './fake-server';

interface Reference {
  firestore: FakeConnection;
  path: string;
  /** The field values that a query requires. A document has none. */
  filter?: DocumentData;
}

export const doc = (firestore: FakeConnection, ...segments: string[]) => ({ firestore, path: segments.join('/') });
export const collection = doc;
export const where = (field: string, _operator: '==', value: unknown) => ({ [field]: value });
export const orderBy = () => ({});
export const limit = () => ({});
export const serverTimestamp = () => Date.now();
export const Timestamp = { fromMillis: (milliseconds: number) => milliseconds };

export function query(source: Reference, ...filters: DocumentData[]): Reference {
  return { ...source, filter: Object.assign({}, source.filter, ...filters) };
}

function readDocument({ firestore, path }: Reference) {
  const data = firestore.server.documents.get(path);
  return { id: path.split('/').at(-1), exists: () => Boolean(data), data: () => data, metadata: { fromCache: false } };
}

export function getDocFromServer(reference: Reference) {
  return reference.firestore.sendRequest('read', () => readDocument(reference));
}

export function setDoc({ firestore, path }: Reference, data: DocumentData | null) {
  return firestore.sendRequest('mutation', (userId) => firestore.server.commit(userId, [{ path, data }]));
}

export const deleteDoc = (reference: Reference) => setDoc(reference, null);

/** The commit fails when a document that the transaction read has changed since. */
export async function runTransaction(firestore: FakeConnection, update: (transaction: object) => Promise<unknown>) {
  const { server } = firestore;
  const reads: { path: string; data: DocumentData | undefined }[] = [];
  const writes: Write[] = [];
  const addWrite = ({ path }: Reference, data: DocumentData | null = null) => writes.push({ path, data });

  async function addRead(reference: Reference) {
    const snapshot = await getDocFromServer(reference);
    reads.push({ path: reference.path, data: snapshot.data() });
    return snapshot;
  }

  function commitWrites(userId: string | undefined) {
    const hasConflict = reads.some(({ path, data }) => server.documents.get(path) !== data);
    if (hasConflict) throw new FirebaseError('aborted', 'A document changed after the transaction read it.');
    server.commit(userId, writes);
  }

  const result = await update({ get: addRead, set: addWrite, update: addWrite, delete: addWrite });
  if (writes.length > 0) await firestore.sendRequest('commit', commitWrites);
  return result;
}

export function onSnapshot(source: Reference, _options: object, onNext: (snapshot: object) => void) {
  const { firestore, filter } = source;
  const { server } = firestore;
  let knownPaths: string[] = [];

  function sendSnapshot() {
    if (!filter) return onNext(readDocument(source));
    const paths = server.listPaths(`${source.path}/`).filter((path) => isMatch(server.documents.get(path)!, filter));
    const changes = union(knownPaths, paths).map((path) => ({
      type: paths.includes(path) ? 'modified' : 'removed',
      doc: readDocument({ firestore, path }),
    }));
    knownPaths = paths;
    onNext({ docChanges: () => changes, docs: [], metadata: { fromCache: false } });
  }

  firestore.snapshotSenders.add(sendSnapshot);
  return () => firestore.snapshotSenders.delete(sendSnapshot);
}
