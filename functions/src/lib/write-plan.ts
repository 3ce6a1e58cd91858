import {
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { isEmpty, isEqual, mapValues, pickBy } from 'lodash-es';

export function pickChangedFields(stored: DocumentData, fields: DocumentData): DocumentData {
  return pickBy(fields, (value, name) => !isEqual(value, stored[name]));
}

/**
 * An optimistic transaction: an atomic batch that omits writes which change nothing, and fails when a document was
 * modified after its snapshot was read. It holds no read locks, so handlers of one popular place cannot deadlock.
 */
export class WritePlan {
  private readonly batch: WriteBatch;
  private readonly writtenPaths: string[] = [];

  constructor(firestore: Firestore) {
    this.batch = firestore.batch();
  }

  /** Makes the document equal to `data`, or deletes it when `data` is null. */
  replaceDocument(snapshot: DocumentSnapshot, data: DocumentData | null): void {
    const stored = snapshot.data();
    if (stored && data) {
      this.updateFields(snapshot, { ...mapValues(stored, () => FieldValue.delete()), ...data });
    } else if (stored) {
      this.batch.delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
      this.writtenPaths.push(snapshot.ref.path);
    } else if (data) {
      this.batch.create(snapshot.ref, data);
      this.writtenPaths.push(snapshot.ref.path);
    }
  }

  /** Sets `fields` on an existing document and keeps its other fields. */
  updateFields(snapshot: DocumentSnapshot, fields: DocumentData): void {
    const changedFields = pickChangedFields(snapshot.data() ?? {}, fields);
    if (isEmpty(changedFields)) return;
    this.batch.update(snapshot.ref, changedFields, { lastUpdateTime: snapshot.updateTime });
    this.writtenPaths.push(snapshot.ref.path);
  }

  /** Requires only that the document exists, so concurrent increments do not conflict. */
  incrementFields(reference: DocumentReference, deltas: Record<string, number>): void {
    const nonZeroDeltas = pickBy(deltas, (delta) => delta !== 0);
    if (isEmpty(nonZeroDeltas)) return;
    const increments = mapValues(nonZeroDeltas, (delta) => FieldValue.increment(delta));
    this.batch.update(reference, increments);
    this.writtenPaths.push(reference.path);
  }

  /** Writes `data` without a precondition. */
  overwriteDocument(reference: DocumentReference, data: DocumentData): void {
    this.batch.set(reference, data);
    this.writtenPaths.push(reference.path);
  }

  /** Returns the paths of the documents written. */
  async commit(): Promise<string[]> {
    if (this.writtenPaths.length > 0) await this.batch.commit();
    return this.writtenPaths;
  }
}
