import type { DocumentData, QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

/** A fraction of the size of a snapshot, which retains the wire format of every field. */
export interface StoredDocument {
  id: string;
  data: DocumentData;
  updateTime: Timestamp;
}

export function createStoredDocument(snapshot: QueryDocumentSnapshot): StoredDocument {
  return { id: snapshot.id, data: snapshot.data(), updateTime: snapshot.updateTime };
}
