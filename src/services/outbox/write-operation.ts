import { deleteDoc, doc, type DocumentData, serverTimestamp, setDoc, Timestamp } from 'firebase/firestore';
import { omit } from 'lodash-es';
import type { RecordKind } from '../api/account-records';
import { getDocumentPath, type Operation, type OperationOf } from './operation';
import { markPlaceDeleted, writePlace } from './place-writes';
import { runAbortableTransaction, type WriteContext } from './write-context';

/** The rules accept only the server's clock for the time of a write. */
function getTimeFields(operation: OperationOf<RecordKind>): DocumentData {
  switch (operation.kind) {
    case 'savedPlaces':
      return { savedAt: serverTimestamp() };
    case 'visits':
      return { visitedAt: serverTimestamp() };
    case 'follows':
    case 'blocks':
      return { createdAt: serverTimestamp() };
    case 'readMarks':
      return { activityReadAt: Timestamp.fromMillis(operation.record.activityReadAt) };
    case 'collections':
      return {};
  }
}

/** Applies `operation` to Firestore. The photos of a place must already be uploaded. */
export async function writeOperation(context: WriteContext, operation: Operation): Promise<void> {
  const reference = doc(context.firestore, getDocumentPath(operation));
  switch (operation.kind) {
    case 'place':
      return writePlace(context, operation);
    case 'placeDeletion':
      return markPlaceDeleted(context, operation.id);
    case 'savedPlaceOrder':
      return runAbortableTransaction(context, async (transaction) => {
        if ((await transaction.get(reference)).exists()) transaction.update(reference, { order: operation.order });
      });
    case 'report':
      return runAbortableTransaction(context, async (transaction) => {
        if ((await transaction.get(reference)).exists()) return;
        const { target, content } = operation;
        transaction.set(reference, {
          ...target,
          ...content,
          reporterId: context.userId,
          status: 'open',
          createdAt: serverTimestamp(),
        });
      });
    default: {
      if (!operation.record) return deleteDoc(reference);
      const ownerFields = omit(operation.record, 'id', 'placeChangedAt');
      return setDoc(reference, { ...ownerFields, ...getTimeFields(operation) }, { merge: true });
    }
  }
}
