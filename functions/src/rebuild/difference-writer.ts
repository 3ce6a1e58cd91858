import type { BulkWriter, DocumentData, Firestore } from 'firebase-admin/firestore';
import { chunk, isEmpty, isEqual } from 'lodash-es';
import { pickChangedFields } from '../lib/write-plan';
import type { StoredDocuments } from './stored-documents';

/** Bounds the memory that queued writes hold. */
const MAX_QUEUED_WRITES = 2000;

/** Pairs of a document path and its data. Null data means that the document must not exist. */
export type ExpectedDocuments = [string, DocumentData | null][];

type Write = (writer: BulkWriter) => Promise<unknown>;

/** Writes in bulk, and only what differs from the stored documents. */
export class DifferenceWriter {
  writeCount = 0;

  constructor(private readonly firestore: Firestore) {}

  /** Makes `stored` equal to `expected`, which includes deleting the documents that `expected` omits. */
  replaceDocuments(stored: StoredDocuments, expected: ExpectedDocuments): Promise<void> {
    const writes: Write[] = [];
    const obsoletePaths = new Set(stored.keys());
    for (const [path, data] of expected) {
      if (!data) continue;
      obsoletePaths.delete(path);
      if (!isEqual(data, stored.get(path)?.data)) writes.push((writer) => writer.set(this.firestore.doc(path), data));
    }
    for (const path of obsoletePaths) writes.push((writer) => writer.delete(this.firestore.doc(path)));
    return this.commitWrites(writes);
  }

  /**
   * Sets `getFields(value)` on each `stored` document whose id is in `valuesById`. Clients write these documents
   * too, so it rejects when one was modified after it was loaded.
   */
  updateFields<T>(
    stored: StoredDocuments,
    valuesById: Map<string, T>,
    getFields: (value: T) => DocumentData,
  ): Promise<void> {
    const writes: Write[] = [];
    for (const [path, { id, data, updateTime }] of stored) {
      const value = valuesById.get(id);
      const fields = value ? pickChangedFields(data, getFields(value)) : {};
      if (isEmpty(fields)) continue;
      writes.push((writer) => writer.update(this.firestore.doc(path), fields, { lastUpdateTime: updateTime }));
    }
    return this.commitWrites(writes);
  }

  private async commitWrites(writes: Write[]): Promise<void> {
    for (const page of chunk(writes, MAX_QUEUED_WRITES)) {
      const writer = this.firestore.bulkWriter({ throttling: false });
      await Promise.all([...page.map((write) => write(writer)), writer.close()]);
    }
    this.writeCount += writes.length;
  }
}
